// The Settings row that shows the plan and opens it.

import { useNavigation } from '@react-navigation/native';

import { ListRow, StatusChip } from '@components/common';
import { ROUTES } from '@constants/routes';

import { describeUsage } from '../planText';
import { usePlan } from '../usePlan';

export default function PlanRow() {
  const navigation = useNavigation();
  const plan = usePlan();
  return (
    <ListRow
      icon="ribbon-outline"
      title="Plan"
      subtitle={describeUsage(plan)}
      trailing={plan.isPro ? <StatusChip label="Pro" tone="green" /> : <StatusChip label="Free" />}
      onPress={() => navigation.navigate(ROUTES.PLAN)}
    />
  );
}
