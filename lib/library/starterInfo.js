// Starter standard info. Turning a starter on, or changing it, replaces it with the user's copy.

const STARTERS = [
  {
    id: 'working-hours',
    title: 'Working hours',
    body: 'We work Monday to Friday, from 8:00 a.m. to 5:00 p.m. We will ask you first if we need to work at other times, and we will tell you in advance when water or power has to be turned off.',
  },
  {
    id: 'home-protection',
    title: 'Protecting your home',
    body: 'We cover floors on the way to the work area, contain dust as well as we can, and leave the area swept at the end of each day. Before we start, please move valuables and fragile items away from the work area. Please keep children and pets clear of it while we work.',
  },
  {
    id: 'change-orders',
    title: 'Change orders',
    body: 'If you would like something changed, or we find a condition that could not be seen beforehand, we will write down the work, its price and its effect on the schedule. We start on it only after you have approved it.',
  },
  {
    id: 'warranty',
    title: 'Warranty',
    body: 'We stand behind our workmanship for one year from the day the work is finished. Products and materials carry their manufacturers’ warranties, which we pass on to you. Normal wear, and items that you supply, are not covered.',
  },
];

export const STARTER_INFO = STARTERS.map((starter) => ({ ...starter, enabled: false }));

export function createStarterCopyId(starterId, uniqueId) {
  return `${starterId}_${uniqueId}`;
}

export function isStarterCopy(itemId, starterId) {
  return itemId.startsWith(`${starterId}_`);
}
