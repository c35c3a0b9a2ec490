// The development entry point of the functions: local Push, Media and receipt verification.

import { createFunctions } from '../../functions/createFunctions.js';
import { createLocalServices } from './localServices.js';

export const api = createFunctions(createLocalServices(process.env.LOCAL_SERVICES_URL));
