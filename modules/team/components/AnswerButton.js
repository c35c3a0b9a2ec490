// The assignee's main action: accept the assignment, then submit or revise what it asks for.

import { Button } from '@components/common';
import { PURPOSE_LABELS } from '@lib/team/assignments';

export default function AnswerButton({ purpose, answer, onAccept, onOpenForm }) {
  if (!answer.isAccepted) {
    return <Button icon="checkmark" label="Accept assignment" onPress={onAccept} />;
  }
  const noun = PURPOSE_LABELS[purpose].toLowerCase();
  if (answer.bid)
    return <Button variant="secondary" label={`Revise ${noun}`} onPress={onOpenForm} />;
  return <Button icon="paper-plane-outline" label={`Submit ${noun}`} onPress={onOpenForm} />;
}
