import { drawMassif } from '../artwork/massifs';
import {
  drawCircle,
  drawHill,
  drawRidge,
  getNoise,
  repeatPath,
  SCENE_WIDTH,
} from '../artwork/shapes';
import type { Design } from '../Design';

const FACADE_COLORS = ['#D9695A', '#E3AE52', '#6FA891', '#D996A0', '#7C9CC4'];
const HOUSE_COUNT = 60;
const HOUSE_WIDTH = 20;

/** Houses are counted from the right edge. */
const getHouseX = (index: number) => SCENE_WIDTH - (index + 1) * HOUSE_WIDTH;
const moveToEaves = (index: number) =>
  `M${getHouseX(index)},${157 + Math.round(getNoise(index + 3) * 9)}`;
const drawHouse = (index: number) => `${moveToEaves(index)}h${HOUSE_WIDTH}V188h${-HOUSE_WIDTH}Z`;
const drawRoof = (index: number) =>
  moveToEaves(index) + (index % 3 === 0 ? 'l10,-9 10,9Z' : 'l4,-5h12l4,5Z');
const drawWindows = (index: number) =>
  repeatPath(
    6,
    (windowIndex) =>
      `${moveToEaves(index)}m${3.5 + (windowIndex % 3) * 5},${windowIndex < 3 ? 4 : 11}h2.6v4h-2.6Z`,
  );

export const city: Design = {
  light: {
    background: '#F8F7F5',
    surface: '#FFFFFF',
    field: '#EFEDEA',
    border: '#DFDCD7',
    text: '#1D2026',
    textMuted: '#5A5E68',
    primary: '#343A48',
    onPrimary: '#FFFFFF',
    primaryText: '#3B4560',
    primarySoft: '#E6E8EF',
    accent: '#C8322B',
    onAccent: '#FFFFFF',
    heroGradient: ['#1A1D26', '#363E52', '#5C6178'],
    categoryColors: {
      lift: '#3B4560',
      pool: '#246F8C',
      ice_rink: '#6D5A9E',
      museum: '#82621F',
      sauna: '#B92E28',
      other: '#4B6B3C',
    },
  },
  dark: {
    background: '#111215',
    surface: '#1D1F24',
    field: '#292C33',
    border: '#393D46',
    text: '#F7F6F3',
    textMuted: '#B2B4BC',
    primary: '#E3C88F',
    onPrimary: '#1D2026',
    primaryText: '#EBD3A0',
    primarySoft: '#383325',
    accent: '#FF8272',
    onAccent: '#1D2026',
    heroGradient: ['#171A22', '#2C3344', '#4D5268'],
    categoryColors: {
      lift: '#E3C88F',
      pool: '#7FC0DB',
      ice_rink: '#B9A8E3',
      museum: '#CDD1D9',
      sauna: '#FF8272',
      other: '#9FC493',
    },
  },
  drawScene: () => ({
    glow: { x: 190, y: 140, color: '#F2C79B' },
    shapes: [
      { path: drawRidge('0,140 60,128 130,136 220,124 400,130'), color: '#6A7088' },
      ...drawMassif('range', {
        rock: ['#77809C', '#454C66'],
        snow: ['#FFFFFF', '#F0DCCB'],
        shade: '#252B48',
        transform: 'translate(0 -8)',
      }),
      {
        path: drawHill(154, 'C80,144 140,160 220,152S340,140 400,146'),
        color: ['#343C52', '#1A1D26'],
      },
      // City tower with its onion dome
      { path: 'M311,190V128h-2v-3h5v-11h12v11h5v3h-2v62Z', color: ['#F3DDB4', '#B99468'] },
      { path: 'M313,114c-4,-8 5,-10 6,-16l1,-10 1,10c1,6 10,8 6,16Z', color: '#4FA38E' },
      ...FACADE_COLORS.map((color, colorIndex) => ({
        path: repeatPath(HOUSE_COUNT / FACADE_COLORS.length, (index) =>
          drawHouse(index * FACADE_COLORS.length + colorIndex),
        ),
        color,
      })),
      { path: repeatPath(HOUSE_COUNT, drawRoof) + drawCircle(320, 135, 3.5), color: '#2A2430' },
      { path: repeatPath(HOUSE_COUNT, drawWindows), color: '#FFF4CF' },
      // River
      { path: drawRidge('0,186 400,186'), color: ['#2A3548', '#14161D'] },
      {
        path: repeatPath(
          HOUSE_COUNT,
          (index) => `M${getHouseX(index) + 5},${190 + (index % 3) * 3}h10`,
        ),
        color: '#F2C079',
        strokeWidth: 1,
        opacity: 0.25,
      },
      { path: drawHill(226, 'C90,216 170,234 260,228S360,218 400,220'), color: '#14161D' },
    ],
  }),
};
