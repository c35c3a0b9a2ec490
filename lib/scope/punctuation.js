// Maps the typographic characters that keyboards and word processors substitute back to ASCII.

/** Returns `text` trimmed, with straight quotes, hyphens, single spaces and no invisible marks. */
export function normalizePunctuation(text) {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[‘’′´`ʹʼ]/g, "'")
    .replace(/[“”„″ʺˮ˝]|''/g, '"')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replaceAll('\u2044', '/')
    .replace(/\s+/g, ' ')
    .trim();
}
