// The PDF viewer's style sheet. The custom properties of the text layer are those that pdf.js sets.

import { COLORS, FONTS, RADII, SHADOWS, SIZES, SPACING } from '@constants/theme';

export const PAGE_GAP = SPACING.md;

export const PDF_VIEWER_CSS = `
  .pdf-viewer {
    position: absolute; inset: 0; display: flex; background: ${COLORS.border};
    font: 15px/21px ${FONTS.regular}, system-ui, sans-serif;
  }
  .pdf-message {
    max-width: 340px; margin: auto; padding: ${SPACING.xl}px;
    color: ${COLORS.secondary}; text-align: center;
  }
  .pdf-scroller { flex: 1; overflow: auto scroll; touch-action: pan-x pan-y; }
  .pdf-pages { display: grid; gap: ${PAGE_GAP}px; margin: 0 auto; padding: ${PAGE_GAP}px; }
  .pdf-page {
    position: relative; display: flex; overflow: hidden;
    background: ${COLORS.surface}; box-shadow: ${SHADOWS.card};
  }
  .pdf-page canvas { position: absolute; inset: 0; width: 100%; height: 100%; }

  .pdf-text {
    --scale-round-x: 1px; --scale-round-y: 1px;
    position: absolute; inset: 0; overflow: hidden; line-height: 1; transform-origin: 0 0;
    -webkit-text-size-adjust: none; text-size-adjust: none;
  }
  .pdf-text[data-main-rotation='90'] { transform: rotate(90deg) translateY(-100%); }
  .pdf-text[data-main-rotation='180'] { transform: rotate(180deg) translate(-100%, -100%); }
  .pdf-text[data-main-rotation='270'] { transform: rotate(270deg) translateX(-100%); }
  .pdf-text :is(span, br) {
    position: absolute; color: transparent; white-space: pre; cursor: text; transform-origin: 0 0;
    font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
    transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
      scale(calc(1 / var(--min-font-size)));
  }
  .pdf-text ::selection { background: color-mix(in srgb, ${COLORS.accent} 25%, transparent); }

  .pdf-zoom {
    position: absolute; right: ${SPACING.lg}px; bottom: ${SPACING.lg}px; display: flex;
    border-radius: ${RADII.dialog}px; background: ${COLORS.rail}; box-shadow: ${SHADOWS.floating};
  }
  .pdf-zoom button {
    width: ${SIZES.touchTarget}px; height: ${SIZES.touchTarget}px; padding: 0; border: 0;
    background: none; color: ${COLORS.onDark}; font: inherit; font-size: 22px; cursor: pointer;
    touch-action: manipulation;
  }
  .pdf-zoom button:is(:active, :disabled) { opacity: 0.45; }
`;
