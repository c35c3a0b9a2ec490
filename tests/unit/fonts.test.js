// The app's font files.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { FONTS } from '../../constants/theme.js';

function drawText(text, family) {
  const canvas = createCanvas(200, 50);
  const context = canvas.getContext('2d');
  context.font = `32px ${family}`;
  context.fillText(text, 0, 40);
  return canvas.toDataURL();
}

for (const family of Object.values(FONTS)) {
  test(`${family} does not draw an x between digits as a multiplication sign`, () => {
    const fontUrl = new URL(`../../assets/fonts/${family}.ttf`, import.meta.url);
    GlobalFonts.register(readFileSync(fontUrl), family);

    assert.notEqual(drawText('12x12', family), drawText('12×12', family));
  });
}
