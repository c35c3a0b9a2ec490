// The seed's entry point. It has a process of its own because it sets the clock back.

import { seedOnFirstRun } from './index.js';

await seedOnFirstRun();
