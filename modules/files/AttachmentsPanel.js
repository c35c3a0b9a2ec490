// The card that shows an opportunity's photos, video and plans, and lets its owner add to them.

import { useState } from 'react';

import { Card, QueryState, Text } from '@components/common';

import { addAttachment, deleteAttachment, setAttachmentKind } from './attachmentService';
import AttachmentGrid from './components/AttachmentGrid';
import AttachmentKindPicker from './components/AttachmentKindPicker';
import FilePickerButtons from './components/FilePickerButtons';
import FileViewer from './components/FileViewer';
import UploadStatus from './components/UploadStatus';
import { useAttachments } from './useAttachments';

const OWNER_EMPTY_HINT = 'Add job photos, video, plans and designs. It works without signal, too.';
const READER_EMPTY_HINT = 'No photos or files have been added.';

/** `perms` are the permissions of a reader other than the owner, whose panel is read-only. */
export default function AttachmentsPanel({ opportunityId, perms, isReadOnly = Boolean(perms) }) {
  const { attachments, status } = useAttachments(opportunityId, perms);
  const [openFileId, setOpenFileId] = useState(null);
  const findAttachment = (fileId) => attachments.find(({ file }) => file.id === fileId);

  const ownerViewerProps = {
    onDelete(file) {
      setOpenFileId(null);
      deleteAttachment(opportunityId, findAttachment(file.id));
    },
    renderFooter: (file) => (
      <AttachmentKindPicker
        attachment={findAttachment(file.id)}
        onChange={(kind) => setAttachmentKind(opportunityId, findAttachment(file.id), kind)}
      />
    ),
  };

  return (
    <Card title="Photos and files" icon="images-outline">
      {attachments.length > 0 ? (
        <AttachmentGrid attachments={attachments} onOpen={setOpenFileId} />
      ) : (
        <QueryState status={status} subject="list of files">
          <Text color="secondary">{isReadOnly ? READER_EMPTY_HINT : OWNER_EMPTY_HINT}</Text>
        </QueryState>
      )}
      <UploadStatus attachments={attachments} />
      {!isReadOnly && (
        <FilePickerButtons
          isMultiple
          onPick={(files) => files.forEach((file) => addAttachment(opportunityId, file))}
        />
      )}
      {openFileId && (
        <FileViewer
          files={attachments.map(({ file }) => file)}
          initialFileId={openFileId}
          onClose={() => setOpenFileId(null)}
          {...(!isReadOnly && ownerViewerProps)}
        />
      )}
    </Card>
  );
}
