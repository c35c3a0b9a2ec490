// The Library tab. The `tab` param names its open section.

import { LibraryView } from '@modules/library';

export default function LibraryScreen({ navigation, route }) {
  return (
    <LibraryView tabId={route.params?.tab} onTabChange={(tab) => navigation.setParams({ tab })} />
  );
}
