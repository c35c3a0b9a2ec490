// Maintains the device's copies of files for the length of a session.

import { useEffect } from 'react';

import { clearViewedFiles, removeUnusedFiles } from './localFiles';

export default function FilesHost() {
  useEffect(() => {
    removeUnusedFiles().catch((error) => {
      console.warn('File cleanup failed; it runs again at the next start:', error);
    });
    return () => {
      clearViewedFiles();
    };
  }, []);

  return null;
}
