// An item of a trade module with its options. Other props go to ListRow.

import { ListRow } from '@components/common';

export default function ModuleItemRow({ item, ...rowProps }) {
  const optionLabels = item.options.map(({ label }) => label).join(' · ');
  return <ListRow title={item.label} subtitle={optionLabels} {...rowProps} />;
}
