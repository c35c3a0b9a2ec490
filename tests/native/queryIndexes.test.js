// The fake Firestore reports missing indexes, and every variant of the Pipeline's query has one.

import { getDocsFromServer } from 'firebase/firestore';

import { createListQuery } from '@modules/pipeline/pipelineQueries';
import { buildFirestoreQuery } from '@services/sync/firestoreRemote';

import { describeMissingIndex } from '../support/queryIndexes';

const ACCOUNT = { userId: 'sample-user', company: { id: 'sample-company' } };

test('indexes: the fake Firestore logs an error for an unindexed query', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const query = { path: 'lines', where: [['unit', '==', 'SF']] };

  await getDocsFromServer(buildFirestoreQuery({}, query));

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('lines (unit ASCENDING)'));
});

describe.each(['mine', 'assigned', 'offered', 'company'])('indexes: the %s tab', (tab) => {
  test('has an index for its list', () => {
    expect(describeMissingIndex(createListQuery(ACCOUNT, { tab }))).toBeNull();
  });

  test('has an index for its search', () => {
    expect(describeMissingIndex(createListQuery(ACCOUNT, { tab, searchToken: 'sam' }))).toBeNull();
  });
});
