// Lengths in feet and inches, as they are typed and shown.

import { normalizeNumericText, parseMixedNumber } from './mixedNumber.js';

const INCHES_PER_FOOT = 12;
const SIXTEENTHS_PER_INCH = 16;

// Captures the feet and the optional inches of 12', 12' 6, 12'-6" or 12 feet and 6 inches.
const FEET_PATTERN = /^([^'"]+?) ?'(?: ?(?:[-,&+]|and)? ?([^'"]+?) ?"?)?$/;
// Captures the same from 12-6, 12-6 1/2 or 12 6", where the inches are below 12.
const UNMARKED_FEET_PATTERN = /^(\d+)(?: ?- ?| (?=.*"))((?:\d|1[01])(?:\.\d+|[ -]\d+\/\d+)?) ?"?$/;
const INCHES_PATTERN = /^([^'"]+?) ?"$/;

function replaceUnitWords(text) {
  return text
    .replace(/-?(?:feet|foot|ft)\.?|'\.$/g, "'")
    .replace(/-?(?:inches|inch|ins?)\.?|"\.$/g, '"');
}

function sumFeetAndInches(feetText, inchesText = '0') {
  const feet = parseMixedNumber(feetText);
  const inches = parseMixedNumber(inchesText);
  return feet === null || inches === null ? null : feet + inches / INCHES_PER_FOOT;
}

/** Returns the length in `text` in feet, or null. A number without a unit is in feet. */
export function parseLength(text) {
  const input = replaceUnitWords(normalizeNumericText(text));
  const feetMatch = FEET_PATTERN.exec(input) ?? UNMARKED_FEET_PATTERN.exec(input);
  if (feetMatch) return sumFeetAndInches(feetMatch[1], feetMatch[2]);
  const inchesMatch = INCHES_PATTERN.exec(input);
  return inchesMatch ? sumFeetAndInches('0', inchesMatch[1]) : sumFeetAndInches(input);
}

function formatInches(sixteenths) {
  const inches = Math.floor(sixteenths / SIXTEENTHS_PER_INCH);
  const remainder = sixteenths % SIXTEENTHS_PER_INCH;
  if (remainder === 0) return `${inches}"`;
  const divisor = [8, 4, 2, 1].find((candidate) => remainder % candidate === 0);
  return `${inches} ${remainder / divisor}/${SIXTEENTHS_PER_INCH / divisor}"`;
}

/** Formats 8.375 as 8' 4 1/2", to the nearest sixteenth of an inch. */
export function formatLength(lengthFt) {
  const sixteenthsPerFoot = INCHES_PER_FOOT * SIXTEENTHS_PER_INCH;
  const sixteenths = Math.round(lengthFt * sixteenthsPerFoot);
  const feet = Math.floor(sixteenths / sixteenthsPerFoot);
  const remainder = sixteenths % sixteenthsPerFoot;
  return remainder === 0 ? `${feet}'` : `${feet}' ${formatInches(remainder)}`;
}
