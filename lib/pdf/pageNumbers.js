// Stamps "Page n of m" on every page of a merged PDF, whatever the page's size and rotation.

import { degrees, rgb, StandardFonts } from '@cantoo/pdf-lib';

import { FOOTER_HEIGHT, FOOTER_OFFSET, PAGE_MARGINS } from './pageLayout.js';

const FONT_SIZE = 7.5;
const TEXT_COLOR = rgb(0.28, 0.33, 0.41);
const BACKGROUND_COLOR = rgb(1, 1, 1);
const BACKGROUND_PADDING = 4;

// The baseline of the footer's first line.
const BASELINE = FOOTER_OFFSET + FOOTER_HEIGHT - 13.5;

/** Converts offsets from the displayed bottom right corner to the page's own coordinates. */
function toPagePosition(page, { fromRight, fromBottom }) {
  const { x, y, width, height } = page.getCropBox();
  const angle = ((page.getRotation().angle % 360) + 360) % 360;
  const positionsByAngle = {
    0: { x: x + width - fromRight, y: y + fromBottom },
    90: { x: x + width - fromBottom, y: y + height - fromRight },
    180: { x: x + fromRight, y: y + height - fromBottom },
    270: { x: x + fromBottom, y: y + fromRight },
  };
  return { ...positionsByAngle[angle], rotate: degrees(angle) };
}

// The white background keeps the number legible on an uploaded page of any color.
function stampLabel(page, label, font) {
  const labelWidth = font.widthOfTextAtSize(label, FONT_SIZE);
  const fromRight = PAGE_MARGINS.right + labelWidth;

  page.drawRectangle({
    ...toPagePosition(page, {
      fromRight: fromRight + BACKGROUND_PADDING,
      fromBottom: BASELINE - BACKGROUND_PADDING,
    }),
    width: labelWidth + 2 * BACKGROUND_PADDING,
    height: font.heightAtSize(FONT_SIZE, { descender: false }) + 2 * BACKGROUND_PADDING,
    color: BACKGROUND_COLOR,
  });
  page.drawText(label, {
    ...toPagePosition(page, { fromRight, fromBottom: BASELINE }),
    font,
    size: FONT_SIZE,
    color: TEXT_COLOR,
  });
}

export async function stampPageNumbers(pdf) {
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const pages = pdf.getPages();
  pages.forEach((page, index) => stampLabel(page, `Page ${index + 1} of ${pages.length}`, font));
}
