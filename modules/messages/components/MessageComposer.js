// Writes a message and attaches files to it.

import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton, Row } from '@components/common';
import { SIZES, SPACING } from '@constants/theme';
import { formatCount } from '@lib/counts';
import { MAX_TEXT_LENGTH } from '@lib/limits';
import { FilePickerButtons, FileSummary } from '@modules/files';

import { sendMessage } from '../messageService';
import { EMPTY_DRAFT, useMessageDraft } from '../useMessageDraft';
import ComposerBar from './ComposerBar';
import MessageField from './MessageField';
import { useUnloadWarning } from '@hooks/useUnloadWarning';

const LENGTH_ERROR = `A message can be up to ${formatCount(MAX_TEXT_LENGTH, 'character')}.`;

export default function MessageComposer({ proposalId, thread, onSend }) {
  const [{ text, files }, updateDraft] = useMessageDraft(proposalId, thread.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const body = text.trim();
  const isTooLong = body.length > MAX_TEXT_LENGTH;
  const hasDraft = body !== '' || files.length > 0;
  const canSend = hasDraft && !isTooLong;
  useUnloadWarning(hasDraft);

  // A message has one attachment, so further files follow as messages of their own.
  function sendDraft() {
    if (!canSend) return;
    const [firstFile = null, ...otherFiles] = files;
    sendMessage({ proposalId, thread, body, attachment: firstFile });
    otherFiles.forEach((attachment) => sendMessage({ proposalId, thread, body: '', attachment }));
    updateDraft(EMPTY_DRAFT);
    onSend();
  }

  function attachFiles(pickedFiles, { hasProblems }) {
    updateDraft({ files: [...files, ...pickedFiles] });
    setIsPickerOpen(hasProblems);
  }

  return (
    <ComposerBar>
      {isPickerOpen && <FilePickerButtons isMultiple onPick={attachFiles} />}
      {files.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.files}
          contentContainerStyle={styles.fileList}
        >
          {files.map((file) => (
            <FileSummary key={file.id} file={file}>
              <IconButton
                icon="close"
                label={`Remove ${file.name}`}
                onPress={() => updateDraft({ files: files.filter((other) => other !== file) })}
              />
            </FileSummary>
          ))}
        </ScrollView>
      )}
      <Row align="flex-end" gap="xs">
        <IconButton
          icon="attach"
          label="Attach a file"
          color={isPickerOpen ? 'accent' : 'secondary'}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.attachButton}
        />
        <MessageField
          label="Message"
          isLabelHidden
          placeholder="Write a message"
          value={text}
          error={isTooLong ? LENGTH_ERROR : null}
          onChange={(value) => updateDraft({ text: value })}
          onSubmitEditing={sendDraft}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          isFilled
          disabled={!canSend}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
    </ComposerBar>
  );
}

const styles = StyleSheet.create({
  files: { maxHeight: 2.5 * SIZES.control },
  fileList: { gap: SPACING.xs },
  field: { flex: 1 },
  input: { minHeight: SIZES.control - 2, maxHeight: 3 * SIZES.touchTarget, lineHeight: 22 },
  attachButton: { height: SIZES.control },
  sendButton: { width: SIZES.control, height: SIZES.control, marginLeft: SPACING.xs },
});
