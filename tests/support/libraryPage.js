// Opens the Library, and reads what the server stores for it.

import { readCollection } from '../../functions/shared/documents.js';
import { arrangeUser, writeDocuments } from './arrange.js';
import { buildLibraryDocuments } from './libraryItems.js';
import { getField } from './locators.js';
import { signIn } from './signIn.js';

export function arrangeLibraryItems(user, collection, items) {
  return writeDocuments(buildLibraryDocuments(user, collection, items));
}

/** Opens the tab of `collection` as a new user who owns `items` in it. Resolves to the user. */
export async function openLibrary(page, collection, items = []) {
  const user = await arrangeUser();
  await arrangeLibraryItems(user, collection, items);
  await signIn(page, user, `/library?tab=${collection}`);
  return user;
}

export async function readLibraryItems({ userId }, collection) {
  return readCollection({
    path: collection,
    where: [
      ['ownerId', '==', userId],
      ['deleted', '==', false],
    ],
  });
}

/** Returns the row whose text matches the regular expression `name`. */
export const getRow = (page, name) => page.getByRole('button', { name });

export async function fillFields(parent, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await getField(parent, name).fill(value);
  }
}

export async function chooseOption(parent, dropdownLabel, optionLabel) {
  await parent.getByRole('button', { name: `${dropdownLabel}:` }).click();
  await parent.getByRole('radio', { name: optionLabel, exact: true }).click();
}
