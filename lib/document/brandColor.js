// Derives legible colors from any brand color, using WCAG contrast ratios.

export const DEFAULT_BRAND_COLOR = '#1B3152';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

// Above MIN_TEXT_CONTRAST, so that the color also passes on the light grey boxes.
const MIN_CONTRAST_ON_WHITE = 5.2;
const DARKENING_FACTOR = 0.92;

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function calculateLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function darkenUntilLegible(color) {
  if (calculateContrast(color, WHITE) >= MIN_CONTRAST_ON_WHITE) return color;
  const channels = parseChannels(color).map((channel) => Math.floor(channel * DARKENING_FACTOR));
  const hexDigits = channels.map((channel) => channel.toString(16).padStart(2, '0')).join('');
  return darkenUntilLegible(`#${hexDigits}`);
}

/** Returns `fill` (the brand color), `textOnFill`, and `text` (for use on white or light grey). */
export function deriveBrandPalette(brandColor) {
  return {
    fill: brandColor,
    textOnFill: calculateContrast(brandColor, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK,
    text: darkenUntilLegible(brandColor),
  };
}
