// An opportunity on a screen of its own.

import { useNavigation } from '@react-navigation/native';

import { Screen } from '@components/common';

import OpportunityPane from './components/OpportunityPane';

export default function OpportunityView({ opportunityId, ...screenProps }) {
  const navigation = useNavigation();

  return (
    <Screen title="Opportunity" {...screenProps}>
      <OpportunityPane opportunityId={opportunityId} onClose={navigation.goBack} />
    </Screen>
  );
}
