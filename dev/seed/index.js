// Fills empty emulators with the test logins and their sample data.

import { closeBrowser } from '../../functions/printing/printHtml.js';
import { readDocument } from '../../functions/shared/documents.js';
import { createLocalServices } from '../functions/localServices.js';
import { arrangeUser, writeDocuments } from './arrangers.js';
import { runDaysAgo } from './clock.js';
import { seedAssignments } from './sampleAssignments.js';
import { seedCompany } from './sampleCompany.js';
import { seedFreeJobs, seedProJobs } from './sampleJobs.js';
import { seedKitchen } from './sampleKitchen.js';
import { seedOffers } from './sampleOffers.js';
import { TEST_LOGINS } from './testLogins.js';

// The marker is a document, so that it is kept or lost together with the data.
const MARKER_PATH = 'development/seed';

/** Resolves to the users, under the keys of TEST_LOGINS. */
async function seedUsers() {
  const seedEntry = async ([key, login]) => [key, await arrangeUser(login)];
  return Object.fromEntries(await Promise.all(Object.entries(TEST_LOGINS).map(seedEntry)));
}

async function seedSampleData(services) {
  const users = await seedUsers();
  await seedCompany(users, services);
  const kitchen = await runDaysAgo(7, () => seedKitchen(users, services));
  await seedProJobs(users, services);
  await seedFreeJobs(users, services);
  await seedOffers(users, services);
  await seedAssignments(users, kitchen);
}

/** Only Media is used, so that offers and views from past weeks do not arrive as pushes today. */
export async function seedOnFirstRun(
  { media } = createLocalServices(process.env.LOCAL_SERVICES_URL),
) {
  const marker = await readDocument(MARKER_PATH);
  if (marker?.seededAt) return;
  if (marker) throw new Error('An earlier seed was interrupted. Run: npm run dev -- --reset');

  await writeDocuments({ [MARKER_PATH]: { seededAt: null } });
  await seedSampleData({ media }).finally(closeBrowser);
  await writeDocuments({ [MARKER_PATH]: { seededAt: Date.now() } });
}
