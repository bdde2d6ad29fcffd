import { chromium } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOGO_GRADIENT, LOGO_MARK, LOGO_SIZE, LOGO_TILE } from '../src/config/designs/artwork/logo';
import type { Shape } from '../src/config/designs/artwork/shapes';
import { browserConfig } from './browserConfig';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/brand');
/** Keeps the mark inside the circle of 66/108 that every Android launcher mask preserves. */
const ADAPTIVE_SCALE = 0.66;

const squareBackground: Shape = { path: `M0,0H${LOGO_SIZE}V${LOGO_SIZE}H0Z`, color: LOGO_GRADIENT };
const whiteMark = LOGO_MARK.map((shape) => ({ ...shape, color: '#FFFFFF' }));

function scaleShapes(shapes: Shape[], scale: number): Shape[] {
  const offset = (LOGO_SIZE * (1 - scale)) / 2;
  return shapes.map((shape) => ({
    ...shape,
    transform: `translate(${offset} ${offset}) scale(${scale})`,
  }));
}

const ICONS = [
  { name: 'icon', size: 1024, shapes: [squareBackground, ...LOGO_MARK] },
  { name: 'adaptive-icon', size: 1024, shapes: scaleShapes(LOGO_MARK, ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', size: 1024, shapes: scaleShapes(whiteMark, ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, shapes: scaleShapes(whiteMark, 1.25) },
  { name: 'splash-icon', size: 1024, shapes: LOGO_MARK },
];

function serializeShape(
  { path: pathData, color, strokeWidth, transform }: Shape,
  index: number,
): string {
  const isGradient = typeof color !== 'string';
  const paint = isGradient ? `url(#gradient-${index})` : color;
  const attributes = [
    `d="${pathData}"`,
    strokeWidth
      ? `stroke="${paint}" stroke-width="${strokeWidth}" stroke-linecap="round"`
      : `fill="${paint}"`,
    ...(transform ? [`transform="${transform}"`] : []),
  ];
  const gradient = isGradient
    ? `<linearGradient id="gradient-${index}" x2="0" y2="1"><stop stop-color="${color[0]}"/><stop offset="1" stop-color="${color[1]}"/></linearGradient>`
    : '';
  return `  ${gradient}<path ${attributes.join(' ')}/>\n`;
}

function serializeSvg(shapes: Shape[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">\n${shapes.map(serializeShape).join('')}</svg>\n`;
}

async function generateIcons(): Promise<void> {
  await writeFile(path.join(OUTPUT_DIRECTORY, 'logo.svg'), serializeSvg([LOGO_TILE, ...LOGO_MARK]));
  const browser = await chromium.launch(browserConfig.use.launchOptions);
  try {
    for (const { name, size, shapes } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<body style="margin:0;display:grid">${serializeSvg(shapes)}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
