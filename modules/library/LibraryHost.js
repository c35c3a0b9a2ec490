// Keeps the library subscribed and on the device for the length of a session.

import { useMemo } from 'react';

import { useOfflineFiles } from '@modules/files';

import { useProductSync } from './products/useProductSync';
import { useCustomPages, useLibraryStatus } from './useLibrary';

export default function LibraryHost() {
  // Reading the status subscribes to every query that the getters read.
  useLibraryStatus();
  useProductSync();

  const customPages = useCustomPages();
  useOfflineFiles(useMemo(() => customPages.flatMap(({ file }) => file ?? []), [customPages]));
  return null;
}
