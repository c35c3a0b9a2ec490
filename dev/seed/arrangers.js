// Writes sample users, opportunities and proposals to the emulators, for the seed and for tests.

import { getAdminAuth, getDatabase } from '../../functions/shared/admin.js';
import { encodeFields } from '../../lib/documentCodec.js';
import { buildOpportunity } from './opportunityBuilder.js';
import { buildProposal } from './proposalBuilder.js';
import { buildStoredDocument } from './storedDocument.js';
import { buildUser } from './userBuilder.js';

// Without these variables the Admin SDK would look for credentials and write to a real project.
function assertEmulatorsConfigured() {
  for (const name of ['FIREBASE_AUTH_EMULATOR_HOST', 'FIRESTORE_EMULATOR_HOST']) {
    if (!process.env[name]) throw new Error(`${name} is not set.`);
  }
}

/** Creates the `documents`, given as { [path]: fields }, or merges the fields into them. */
export async function writeDocuments(documents) {
  assertEmulatorsConfigured();
  const batch = getDatabase().batch();
  for (const [path, fields] of Object.entries(documents)) {
    batch.set(getDatabase().doc(path), encodeFields(buildStoredDocument(fields)), { merge: true });
  }
  await batch.commit();
}

/** Creates only the Auth account, as for someone who has yet to complete their profile. */
export async function arrangeLogin(options) {
  assertEmulatorsConfigured();
  const { user } = buildUser(options);
  const { userId: uid, email, password, isVerified: emailVerified } = user;
  await getAdminAuth().createUser({ uid, email, password, emailVerified });
  return user;
}

/** Takes the options of buildUser. */
export async function arrangeUser(options) {
  const { user, documents } = buildUser(options);
  await Promise.all([arrangeLogin(user), writeDocuments(documents)]);
  return user;
}

/** Takes the arguments of buildOpportunity. */
export async function arrangeOpportunity(user, fields) {
  const { opportunity, documents } = buildOpportunity(user, fields);
  await writeDocuments(documents);
  return opportunity;
}

/** Takes the arguments of buildProposal. */
export async function arrangeProposal(user, options) {
  const { proposal, documents } = buildProposal(user, options);
  await writeDocuments(documents);
  return proposal;
}
