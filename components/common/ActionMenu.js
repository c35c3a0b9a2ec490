// A button that opens a list of actions, each { label, icon, onPress, isDestructive?, disabled? }.

import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@constants/theme';

import Dialog from './Dialog';
import IconButton from './IconButton';
import ListRow from './ListRow';
import { runAfterDismissal } from './modalQueue';

/** Falsy entries of `actions` are skipped. `renderTrigger(openMenu)` replaces the "…" button. */
export default function ActionMenu({ label, title = label, actions, renderTrigger }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenActionRef = useRef(null);
  const openMenu = () => setIsOpen(true);

  // The action runs after the menu has closed, so that it can present a dialog or system picker.
  useEffect(() => {
    if (isOpen) return;
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    if (action) runAfterDismissal(action.onPress);
  }, [isOpen]);

  function chooseAction(action) {
    chosenActionRef.current = action;
    setIsOpen(false);
  }

  return (
    <>
      {renderTrigger?.(openMenu) ?? (
        <IconButton icon="ellipsis-horizontal" label={label} onPress={openMenu} />
      )}
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <View style={styles.rows}>
            {actions.filter(Boolean).map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.hint}
                icon={action.icon}
                color={action.isDestructive ? 'danger' : undefined}
                disabled={action.disabled}
                hasChevron={false}
                onPress={() => chooseAction(action)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
