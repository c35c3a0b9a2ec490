// A custom page's file, with a button that opens it full screen. `children` are further buttons.

import { useState } from 'react';

import { IconButton } from '@components/common';
import { FileSummary, FileViewer } from '@modules/files';

export default function PageFileSummary({ file, children }) {
  const [isViewing, setIsViewing] = useState(false);
  return (
    <>
      <FileSummary file={file}>
        <IconButton
          icon="eye-outline"
          label={`View ${file.name}`}
          onPress={() => setIsViewing(true)}
        />
        {children}
      </FileSummary>
      {isViewing && (
        <FileViewer files={[file]} initialFileId={file.id} onClose={() => setIsViewing(false)} />
      )}
    </>
  );
}
