// What a bid includes and excludes, and its file.

import { useState } from 'react';

import { Touchable } from '@components/common';
import { FileSummary, FileViewer } from '@modules/files';

import LabeledText from './LabeledText';

export default function BidDetails({ bid }) {
  const { inclusions, exclusions, file } = bid;
  const [isFileOpen, setIsFileOpen] = useState(false);
  return (
    <>
      <LabeledText label="Excludes" text={exclusions || 'Nothing listed'} />
      <LabeledText label="Includes" text={inclusions} />
      {file && (
        <Touchable aria-label={`Open ${file.name}`} onPress={() => setIsFileOpen(true)}>
          <FileSummary file={file} />
        </Touchable>
      )}
      {file && isFileOpen && (
        <FileViewer files={[file]} initialFileId={file.id} onClose={() => setIsFileOpen(false)} />
      )}
    </>
  );
}
