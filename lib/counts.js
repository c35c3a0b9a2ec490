// Counts of things, in words.

/** Formats (1200, 'product') as "1,200 products". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
