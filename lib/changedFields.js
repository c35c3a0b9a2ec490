// Reduces a form's values to those that were edited.

import { dequal } from 'dequal';

export function pickChangedFields(fields, initialFields) {
  const isChanged = ([name, value]) => !dequal(value, initialFields[name]);
  return Object.fromEntries(Object.entries(fields).filter(isChanged));
}
