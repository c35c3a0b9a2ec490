// The layout of every dialog: header, body and buttons. It is open while it is rendered.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@constants/theme';

import Announcement from './Announcement';
import Banner from './Banner';
import { SubmitContext } from './contexts';
import DialogFooter from './DialogFooter';
import DialogFrame from './DialogFrame';
import DialogScrollView from './DialogScrollView';
import HeaderTitle from './HeaderTitle';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import { useUnloadWarning } from '@hooks/useUnloadWarning';

const DISCARD_QUESTION = 'Discard your changes?';

/**
 * Actions are Button props, and Enter in a field presses `primaryAction`. With `scroll={false}`
 * the body is a box for a virtualized list, of full height unless `isTall` is false. `isPageSize`
 * enlarges it on a tablet, for a printed page. With `isDirty`, closing asks first.
 */
export default function Dialog({
  title,
  subtitle,
  icon,
  onClose,
  onBack,
  primaryAction,
  secondaryAction,
  footer,
  errorMessage,
  scroll = true,
  isTall = !scroll,
  isPageSize,
  isDirty,
  children,
}) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirmingClose(true) : onClose());
  const canSubmit = primaryAction && !primaryAction.disabled && !primaryAction.isBusy;
  useUnloadWarning(isDirty);

  return (
    <DialogFrame
      label={title}
      isTall={isTall}
      isPageSize={isPageSize}
      onRequestClose={requestClose}
    >
      <View style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {!onBack && icon && <Icon name={icon} color="heading" />}
        <View style={styles.titles}>
          <HeaderTitle title={title} subtitle={subtitle} aria-level={2} numberOfLines={2} />
        </View>
        <IconButton icon="close" label="Close" onPress={requestClose} />
      </View>

      <SubmitContext value={canSubmit ? primaryAction.onPress : null}>
        {scroll ? (
          <DialogScrollView tabIndex={0} contentContainerStyle={styles.scrollingBody}>
            {children}
          </DialogScrollView>
        ) : (
          <View style={isTall ? styles.tallBody : styles.fittedBody}>{children}</View>
        )}
      </SubmitContext>

      <Banner tone="danger" message={errorMessage} style={styles.error} />
      {isConfirmingClose ? (
        <DialogFooter
          secondaryAction={{ label: 'Discard', variant: 'danger', onPress: onClose }}
          primaryAction={{ label: 'Keep editing', onPress: () => setIsConfirmingClose(false) }}
        >
          <Text role="alert" variant="strong">
            {DISCARD_QUESTION}
          </Text>
          <Announcement text={DISCARD_QUESTION} />
        </DialogFooter>
      ) : (
        <DialogFooter primaryAction={primaryAction} secondaryAction={secondaryAction}>
          {footer}
        </DialogFooter>
      )}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
  headerWithBack: { gap: 0, paddingLeft: SPACING.xs },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  scrollingBody: { gap: SPACING.lg, padding: SPACING.lg },
  tallBody: { flex: 1 },
  fittedBody: { flexShrink: 1 },
  error: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
