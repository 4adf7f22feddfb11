/** Renders every app icon in assets/ from assets/mark.svg. Run it after changing the mark. */
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { MARK_COLORS } from '@/shared/constants/artwork-colors';

const mark = readFileSync('assets/mark.svg', 'utf8');
const house = mark.replace(/<svg[^>]*><rect[^>]*>|<\/svg>/g, '');

/** Centres `content`, drawn on the mark's 200-unit canvas, on a canvas of `canvasSize` units. */
function createSvg(content: string, canvasSize: number): string {
  const origin = (200 - canvasSize) / 2;
  const viewBox = `${origin} ${origin} ${canvasSize} ${canvasSize}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

// Android tints these icons, so the plant is cut out of a white house.
const houseMask = house
  .replaceAll(MARK_COLORS.house, 'white')
  .replaceAll(MARK_COLORS.ground, 'black')
  .replaceAll(MARK_COLORS.leaf, 'black');
const silhouette = `<mask id="house">${houseMask}</mask><rect width="200" height="200" fill="white" mask="url(#house)"/>`;

const ICONS: [name: string, svg: string, width: number][] = [
  // The stores round the corners themselves.
  ['icon', mark.replace(/ rx="\d+"/, ''), 1024],
  // An adaptive icon's content must stay within the central 61% of its canvas.
  ['adaptive-icon', createSvg(house, 320), 1024],
  ['monochrome-icon', createSvg(silhouette, 320), 1024],
  ['notification-icon', createSvg(silhouette, 152), 96],
  ['splash-icon', mark, 512],
  ['favicon', mark, 96],
];

for (const [name, svg, width] of ICONS) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(`assets/${name}.png`, image.asPng());
}
