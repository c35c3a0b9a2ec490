// Changes an attachment's kind, which decides whether assignees need Photos or Files to see it.

import { ChipGroup } from '@components/common';
import { ATTACHMENT_KIND_LABELS, listAttachmentKinds } from '@lib/files';

export default function AttachmentKindPicker({ attachment, onChange }) {
  const kinds = listAttachmentKinds(attachment.file);
  if (kinds.length === 1) return null;
  return (
    <ChipGroup
      label="File type"
      isLabelHidden
      options={kinds.map((kind) => ({ value: kind, label: ATTACHMENT_KIND_LABELS[kind] }))}
      value={attachment.kind}
      onChange={onChange}
    />
  );
}
