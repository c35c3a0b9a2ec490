// Lists of names, in words. Hermes has no Intl.ListFormat.

/** Formats ['Kitchen', 'Bathroom', 'Deck'] as "Kitchen, Bathroom and Deck". */
export function joinNames(names) {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
