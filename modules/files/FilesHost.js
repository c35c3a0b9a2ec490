// Maintains the device's copies of files for the length of a session.

import { useEffect } from 'react';

import { useAccount } from '@modules/account';

import { clearViewedFiles, removeUnusedFiles } from './localFiles';
import { useOfflineFiles } from './useOfflineFiles';

export default function FilesHost() {
  const { company } = useAccount();
  useOfflineFiles(company.logo ? [company.logo] : []);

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
