// Asks before a form with unsaved text is left. `guard` is the result of useLeaveGuard.

import Dialog from './Dialog';
import Text from './Text';

export default function LeaveGuardDialog({ guard }) {
  return (
    <Dialog
      icon="create-outline"
      title="Discard your changes?"
      onClose={guard.cancelLeave}
      secondaryAction={{ label: 'Discard', variant: 'danger', onPress: guard.confirmLeave }}
      primaryAction={{ label: 'Keep editing', onPress: guard.cancelLeave }}
    >
      <Text>What you typed here hasn’t been saved.</Text>
    </Dialog>
  );
}
