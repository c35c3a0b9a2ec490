// Decodes a CSV file, which names no encoding unless it has a byte-order mark.

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

// Excel's plain CSV is Windows-1252 on Windows and Mac Roman on a Mac. Detection libraries confuse
// both with other code pages when, as in a price list, nearly every character is ASCII.
const MISDECODING_PATTERN = new RegExp(
  [
    /[\x80-\x9f¨∞Ω]/.source, // 45∞ for 45°
    /[a-z\d][À-ÖÙ-ÞŽŸ‡ˆ¡]|[a-z]ª/.source, // CafŽ for Café, 36Ó for 36”
    /\d[à-öù-ÿ]/.source, // 36î for 36”
    / [ÐÑñó] /.source, // A dash between spaces
    /[aeiou]–[ao]s?\b/.source, // Ba–o for Baño
  ].join('|'),
  'g',
);
// A word in a non-Latin code page decodes as a run of accented letters and symbols.
const NON_LATIN_PATTERN = /[^\s!-~–—…•·]{5}/;

const countMisdecodings = (text) => text.match(MISDECODING_PATTERN)?.length ?? 0;

/** Returns null unless `bytes` are UTF-8, UTF-16, Windows-1252 or Mac Roman. */
export function decodeText(bytes) {
  // A UTF-16 byte-order mark overrides the label.
  const unicodeText = legacyHookDecode(bytes, 'utf-8');
  const invalidCount = unicodeText.match(/\ufffd/g)?.length ?? 0;
  const validCount = unicodeText.match(/[\x80-\ufffc]/g)?.length ?? 0;
  if (validCount >= invalidCount) return unicodeText;

  const windowsText = legacyHookDecode(bytes, 'windows-1252');
  if (NON_LATIN_PATTERN.test(windowsText)) return null;
  const macText = legacyHookDecode(bytes, 'macintosh');
  return countMisdecodings(macText) < countMisdecodings(windowsText) ? macText : windowsText;
}
