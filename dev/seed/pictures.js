// Draws the sample logo, job pictures and floor plan. Each is returned as { name, mimeType, bytes }.

import { createRequire } from 'node:module';

import { createCanvas, GlobalFonts, Path2D } from '@napi-rs/canvas';

const FONT_MODULE = '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
const PICTURE_SIZE = [1200, 900];
const PALETTE = {
  paper: '#FFFFFF',
  ink: '#1E293B',
  wall: '#EFE6D5',
  floor: '#A89882',
  oak: '#C8924F',
  oakShadow: '#A9763A',
  counter: '#6B5E54',
  appliance: '#FAF8F2',
  steel: '#94A3B8',
  sky: '#BFE0F5',
  lawn: '#7FB071',
  planFill: '#E2E8F0',
};

GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_MODULE), 'Inter');

function fillBox(context, color, box) {
  context.fillStyle = color;
  context.fillRect(...box);
}

function fillPath(context, color, pathData) {
  context.fillStyle = color;
  context.fill(new Path2D(pathData));
}

function strokePath(context, color, lineWidth, pathData) {
  Object.assign(context, { strokeStyle: color, lineWidth });
  context.stroke(new Path2D(pathData));
}

function drawLabel(context, text, [x, y]) {
  Object.assign(context, { fillStyle: PALETTE.ink, font: '26px Inter', textAlign: 'center' });
  context.textBaseline = 'middle';
  context.fillText(text, x, y);
}

function createPicture(name, size, drawContent) {
  const canvas = createCanvas(...size);
  drawContent(canvas.getContext('2d'));
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', bytes: canvas.toBuffer('image/jpeg') };
}

function drawCabinets(context, { left, top, height, doorCount }) {
  const doorWidth = 140;
  for (let index = 0; index < doorCount; index += 1) {
    const x = left + index * doorWidth;
    fillBox(context, PALETTE.oakShadow, [x, top, doorWidth, height]);
    fillBox(context, PALETTE.oak, [x + 3, top + 3, doorWidth - 6, height - 6]);
    fillBox(context, PALETTE.oakShadow, [x + 26, top + 26, doorWidth - 52, height - 52]);
    fillBox(context, PALETTE.counter, [x + 122, top + height / 2 - 20, 6, 40]);
  }
}

function drawCounter(context, { left, doorCount }) {
  drawCabinets(context, { left, top: 530, height: 240, doorCount });
  fillBox(context, PALETTE.counter, [left - 6, 510, doorCount * 140 + 12, 20]);
}

function drawWindow(context, [x, y, width, height]) {
  fillBox(context, PALETTE.paper, [x - 14, y - 14, width + 28, height + 28]);
  fillBox(context, PALETTE.sky, [x, y, width, height]);
  fillBox(context, PALETTE.lawn, [x, y + height * 0.7, width, height * 0.3]);
  fillBox(context, PALETTE.paper, [x + width / 2 - 6, y, 12, height]);
}

function drawSinkWall(context) {
  drawWindow(context, [430, 140, 340, 270]);
  drawCabinets(context, { left: 110, top: 100, height: 270, doorCount: 2 });
  drawCabinets(context, { left: 810, top: 100, height: 270, doorCount: 2 });
  drawCounter(context, { left: 110, doorCount: 7 });
  strokePath(context, PALETTE.steel, 12, 'M490 508H710M580 508V460C580 420 640 420 640 465');
}

function drawRangeWall(context) {
  drawCabinets(context, { left: 110, top: 100, height: 230, doorCount: 5 });
  drawCounter(context, { left: 110, doorCount: 5 });
  fillPath(context, PALETTE.steel, 'M410 330H650L670 375H390Z');
  fillBox(context, PALETTE.appliance, [390, 470, 280, 300]);
  fillPath(context, PALETTE.ink, 'M390 508H670V524H390ZM430 590H630V710H430Z');
  fillBox(context, PALETTE.appliance, [830, 200, 260, 570]);
  strokePath(context, PALETTE.steel, 8, 'M420 560H640M830 390H1090M860 290V365M860 415V540');
}

function drawBreakfastNook(context) {
  drawWindow(context, [170, 150, 380, 606]);
  strokePath(context, PALETTE.ink, 4, 'M860 0V230');
  fillPath(context, PALETTE.counter, 'M780 300C780 200 940 200 940 300Z');
  strokePath(context, PALETTE.oakShadow, 20, 'M730 550V790M990 550V790');
  fillBox(context, PALETTE.oak, [680, 535, 360, 26]);
}

function createRoomPicture(name, drawFurnishings) {
  return createPicture(name, PICTURE_SIZE, (context) => {
    fillBox(context, PALETTE.wall, [0, 0, 1200, 770]);
    fillBox(context, PALETTE.floor, [0, 770, 1200, 130]);
    drawFurnishings(context);
    drawLabel(context, `Sample picture: ${name}`, [600, 845]);
  });
}

export function drawKitchenPictures() {
  return [
    createRoomPicture('Sink wall', drawSinkWall),
    createRoomPicture('Range wall', drawRangeWall),
    createRoomPicture('Breakfast nook', drawBreakfastNook),
  ];
}

export function drawKitchenPlan() {
  const boxesByLabel = {
    Sink: [520, 140, 160, 100],
    DW: [680, 140, 100, 100],
    Range: [200, 330, 100, 130],
    Fridge: [200, 580, 130, 150],
    Island: [480, 400, 300, 150],
  };
  return createPicture('Floor plan', PICTURE_SIZE, (context) => {
    fillBox(context, PALETTE.paper, [0, 0, ...PICTURE_SIZE]);
    fillPath(context, PALETTE.planFill, 'M200 140H1000V240H300V580H200Z');
    for (const [label, [x, y, width, height]] of Object.entries(boxesByLabel)) {
      strokePath(context, PALETTE.ink, 2, `M${x} ${y}h${width}v${height}H${x}Z`);
      drawLabel(context, label, [x + width / 2, y + height / 2]);
    }
    strokePath(context, PALETTE.ink, 14, 'M750 740H200V140H1000V740H900');
    strokePath(context, PALETTE.sky, 10, 'M500 140H700');
    strokePath(context, PALETTE.steel, 3, 'M900 740V590Q750 590 750 740M200 100H1000M1040 140V740');
    drawLabel(context, `16' 0"`, [600, 72]);
    drawLabel(context, `12' 0"`, [1100, 440]);
    drawLabel(context, 'Sample plan: Kitchen', [600, 820]);
  });
}

export function drawLogo(brandColor) {
  return createPicture('Logo', [400, 400], (context) => {
    fillBox(context, brandColor, [0, 0, 400, 400]);
    strokePath(context, PALETTE.paper, 28, 'M60 250L170 120L280 250M222 180L262 140L345 240');
    fillBox(context, PALETTE.paper, [142, 228, 56, 72]);
  });
}
