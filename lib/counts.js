// Formats a count with its singular or plural noun.

// toLocaleString() builds a new formatter on every call, which is slow on Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Formats (1200, 'product') as "1,200 products". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${NUMBER_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
