// The payment schedules that the user has saved as templates.

import { getUserState, useUserState } from '@modules/account';
import { createId } from '@services/sync';

const TEMPLATES_KEY = 'paymentTemplates';

function listTemplatesExcept(name) {
  return getUserState(TEMPLATES_KEY, []).filter((template) => template.name !== name);
}

/** Names are unique: saving under an existing name replaces that template. */
export function usePaymentTemplates() {
  const [templates, setTemplates] = useUserState(TEMPLATES_KEY, []);
  return {
    templates,
    saveTemplate: ({ name, payments }) =>
      setTemplates([{ id: createId(), name, payments }, ...listTemplatesExcept(name)]),
    deleteTemplate: ({ name }) => setTemplates(listTemplatesExcept(name)),
  };
}
