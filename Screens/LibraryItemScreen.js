// The route of one library item.

import { LibraryItemView } from '@modules/library';

export default function LibraryItemScreen({ route: { params } }) {
  return <LibraryItemView tabId={params.tab} itemId={params.itemId} />;
}
