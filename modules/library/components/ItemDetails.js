// The read-only view of a built-in or a teammate's item.

import { Banner, Button, Card, SwitchRow } from '@components/common';
import { getItemTitle } from '@lib/library/items';

import { setBuiltInEnabled } from '../libraryService';

function describeTeamItem({ isInForce }) {
  const message = 'Only the teammate who added this can change it.';
  return isInForce === false ? `${message} It isn’t added to your proposals.` : message;
}

export default function ItemDetails({ tab, item, onCopy, renderFrame }) {
  const { Details } = tab;
  return renderFrame({
    title: getItemTitle(item),
    footer: tab.isCopyable && (
      <Button label="Copy and change" icon="copy-outline" onPress={onCopy} />
    ),
    children: (
      <>
        {item.origin === 'team' ? (
          <Banner icon="people-outline" message={describeTeamItem(item)} />
        ) : (
          <Card>
            <SwitchRow
              label={`Use this built-in ${tab.noun}`}
              hint="Proposals that already use it keep it."
              value={item.isInForce}
              onChange={(isEnabled) => setBuiltInEnabled(tab.collection, item.id, isEnabled)}
            />
          </Card>
        )}
        <Details item={item} />
      </>
    ),
  });
}
