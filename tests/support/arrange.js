// Tests arrange their data with the same functions as the development seed.

export * from '../../dev/seed/arrangers.js';
export * from '../../dev/seed/teamArrangers.js';
export * from '../../dev/seed/sendingArrangers.js';
