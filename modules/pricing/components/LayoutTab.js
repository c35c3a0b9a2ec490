// The live layout on a phone, under the method control so that each switch shows at once.

import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@constants/theme';

import LiveLayout from '../LiveLayout';
import MethodControl from './MethodControl';

export default function LayoutTab({ workingCopy: { proposal } }) {
  return (
    <>
      <View style={styles.method}>
        <MethodControl method={proposal.pricingMethod} />
      </View>
      <LiveLayout proposalId={proposal.id} />
    </>
  );
}

const styles = StyleSheet.create({
  method: {
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
});
