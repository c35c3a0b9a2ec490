// Embeds Inter in the HTML, because neither a phone's web view nor the server has it installed.

// Base64 WOFF2 by weight, each made from the TTF in @expo-google-fonts/inter with fontTools:
//   pyftsubset Inter_400Regular.ttf --flavor=woff2 --no-hinting --layout-features=kern,tnum \
//     --unicodes=20-7E,A0-17F,1A0-1B0,1EA0-1EF9,2013-2033,2122,215B-215E,2212
// Other scripts fall back to the system's fonts.
import interSubsets from './interSubsets.json' with { type: 'json' };

export const FONT_STYLES = Object.entries(interSubsets)
  .map(
    ([weight, base64]) => `
@font-face {
  font-family: Inter; font-weight: ${weight}; font-display: swap;
  src: url(data:font/woff2;base64,${base64}) format('woff2');
}`,
  )
  .join('');
