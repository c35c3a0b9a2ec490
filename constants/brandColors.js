// The colors that a company can choose for its proposals. Each keeps white text readable.

import { DEFAULT_BRAND_COLOR } from '@lib/document/brandColor';

export const BRAND_COLOR_OPTIONS = [
  { value: DEFAULT_BRAND_COLOR, label: 'Navy' },
  { value: '#1D4ED8', label: 'Blue' },
  { value: '#0F766E', label: 'Teal' },
  { value: '#166534', label: 'Green' },
  { value: '#A16207', label: 'Ochre' },
  { value: '#C2410C', label: 'Orange' },
  { value: '#B91C1C', label: 'Red' },
  { value: '#6B21A8', label: 'Purple' },
  { value: '#713F12', label: 'Walnut' },
  { value: '#27272A', label: 'Charcoal' },
];
