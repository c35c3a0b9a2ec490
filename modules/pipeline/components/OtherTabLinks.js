// Links an empty Mine tab to the tabs in which the user does have jobs.

import { useNavigation } from '@react-navigation/native';

import { Card, ListRow } from '@components/common';
import { formatCount } from '@lib/counts';
import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

import { createListQuery } from '../pipelineQueries';

// Together, the two links read no more than the page of Mine that they replace.
const MAX_JOB_COUNT = 10;

function formatJobCount(jobCount) {
  return jobCount < MAX_JOB_COUNT ? formatCount(jobCount, 'job') : `${MAX_JOB_COUNT} or more jobs`;
}

function TabLink({ tab, icon, titleSuffix }) {
  const navigation = useNavigation();
  const query = createListQuery(useAccount(), { tab, limit: MAX_JOB_COUNT });
  const jobCount = useCollection(query).documents.length;
  if (jobCount === 0) return null;

  return (
    <Card isList>
      <ListRow
        icon={icon}
        color="accent"
        title={`${formatJobCount(jobCount)} ${titleSuffix}`}
        onPress={() => navigation.setParams({ tab, selectedId: undefined })}
      />
    </Card>
  );
}

export default function OtherTabLinks() {
  return (
    <>
      <TabLink tab="assigned" icon="clipboard-outline" titleSuffix="assigned to you" />
      <TabLink tab="offered" icon="hand-right-outline" titleSuffix="offered by you" />
    </>
  );
}
