// The kinds of project that an opportunity, a group or a preset can have.

export const PROJECT_TYPE_LABELS = {
  kitchen: 'Kitchen',
  bathroom: 'Bathroom',
  full_house: 'Full house',
  addition: 'Addition',
  adu: 'ADU',
  garage: 'Garage',
  basement: 'Basement',
  design: 'Design and planning',
  doors: 'Doors',
  windows: 'Windows',
  flooring: 'Flooring',
  painting: 'Painting',
  roofing: 'Roofing',
  exterior: 'Exterior',
  deck: 'Deck and fence',
  other: 'Other',
};

export const PROJECT_TYPES = Object.keys(PROJECT_TYPE_LABELS);

export function formatProjectTypes(projectTypes) {
  return projectTypes.map((projectType) => PROJECT_TYPE_LABELS[projectType]).join(', ');
}

/** Formats an opportunity as "Kitchen, Bathroom · 12 Main Street". */
export function formatJobSummary({ projectTypes, address }) {
  return [formatProjectTypes(projectTypes), address].filter(Boolean).join(' · ');
}
