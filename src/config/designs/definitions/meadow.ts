import { drawMassif } from '../artwork/massifs';
import { drawCloud, drawConifers, drawDots } from '../artwork/motifs';
import { drawCircle, drawHill } from '../artwork/shapes';
import type { Design } from '../Design';

export const meadow: Design = {
  light: {
    background: '#F8FBF3',
    surface: '#FFFFFF',
    field: '#EDF4E3',
    border: '#DAE6CB',
    text: '#172A14',
    textMuted: '#52644A',
    primary: '#A3D16B',
    onPrimary: '#172A14',
    primaryText: '#35691A',
    primarySoft: '#E6F4D3',
    accent: '#B92F78',
    onAccent: '#FFFFFF',
    heroGradient: ['#123F5C', '#17607F', '#21788A'],
    categoryColors: {
      lift: '#3A701A',
      pool: '#14708A',
      ice_rink: '#6B4FB5',
      museum: '#85610A',
      sauna: '#B02C72',
      other: '#A5472A',
    },
  },
  dark: {
    background: '#0D150C',
    surface: '#182416',
    field: '#22321F',
    border: '#31452C',
    text: '#F6FBF0',
    textMuted: '#AFC2A5',
    primary: '#A5D46F',
    onPrimary: '#172A14',
    primaryText: '#B7E086',
    primarySoft: '#263D1A',
    accent: '#FF9CC8',
    onAccent: '#172A14',
    heroGradient: ['#0D3048', '#124F6B', '#1B6878'],
    categoryColors: {
      lift: '#A5D46F',
      pool: '#72CDE0',
      ice_rink: '#C0AEFA',
      museum: '#F2D264',
      sauna: '#FF9CC8',
      other: '#F5A67F',
    },
  },
  drawScene: () => ({
    glow: { x: 190, y: 150, color: '#F1FAC8' },
    shapes: [
      { path: drawCircle(352, 44, 17), color: '#FFE680' },
      { path: drawCloud(312, 62) + drawCloud(36, 116), color: '#FFFFFF' },
      ...drawMassif('range', {
        rock: ['#5E93AE', '#A9D3C4'],
        snow: '#FFFFFF',
        shade: '#2F6690',
        transform: 'translate(62 26) scale(0.8)',
      }),
      {
        path: drawHill(140, 'C60,128 120,152 200,156S330,146 400,150'),
        color: ['#B5DB6E', '#3F8F3E'],
      },
      { path: drawConifers('20,140 33,140 47,141 366,138 380,136 393,136', 28), color: '#1F5E3A' },
      {
        path: drawHill(176, 'C90,176 170,168 240,152S350,132 400,134'),
        color: ['#8CC750', '#1F6A30'],
      },
      // Alpine hut
      { path: 'M284,154v-17l19,-11 19,11v17Z', color: ['#B9743C', '#7A4422'] },
      { path: 'M279,139l24,-14 24,14M314,130v-6', color: '#47281A', strokeWidth: 3.5 },
      { path: 'M289,141h6v6h-6ZM311,141h6v6h-6ZM300,142h6v12h-6Z', color: '#FFEFC2' },
      // Flowers
      {
        path: drawDots('150,176 196,170 232,164 258,174 286,166 338,158 352,172 384,152', 1.8),
        color: '#FFFFFF',
      },
      { path: drawDots('174,175 218,175 268,160 312,172 364,150 378,168', 1.8), color: '#FFDD55' },
      { path: drawDots('208,168 244,171 298,175 330,168 362,162 392,174', 1.8), color: '#FF8FC0' },
      {
        path: drawHill(178, 'C80,174 140,188 220,186S340,180 400,182'),
        color: ['#226B33', '#0F3520'],
      },
      { path: drawHill(224, 'C90,208 170,234 260,226S360,212 400,214'), color: '#0F3520' },
    ],
  }),
};
