// Fills empty emulators with the test logins and their sample data.

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeUser, writeDocuments } from './arrangers.js';
import { TEST_LOGINS } from './testLogins.js';

// The marker is a document, so that it is kept or lost together with the data.
const MARKER_PATH = 'development/seed';

async function seedSampleData() {
  await Promise.all(Object.values(TEST_LOGINS).map(arrangeUser));
}

export async function seedOnFirstRun() {
  if (await readDocument(MARKER_PATH)) return;
  await seedSampleData();
  await writeDocuments({ [MARKER_PATH]: { seededAt: Date.now() } });
}
