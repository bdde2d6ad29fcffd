import { drawMassif } from '../artwork/massifs';
import { drawConifers } from '../artwork/motifs';
import { drawHill, drawRidge } from '../artwork/shapes';
import type { Design } from '../Design';

export const lake: Design = {
  light: {
    background: '#F3FBFA',
    surface: '#FFFFFF',
    field: '#E5F3F1',
    border: '#CFE5E2',
    text: '#082B2E',
    textMuted: '#456567',
    primary: '#5FD0C5',
    onPrimary: '#082B2E',
    primaryText: '#08666A',
    primarySoft: '#D7F4F0',
    accent: '#FFC53D',
    onAccent: '#082B2E',
    heroGradient: ['#04303A', '#075863', '#0D777A'],
    categoryColors: {
      lift: '#08706A',
      pool: '#1565B0',
      ice_rink: '#5E55B8',
      museum: '#866300',
      sauna: '#B5452C',
      other: '#47731F',
    },
  },
  dark: {
    background: '#061617',
    surface: '#0E2729',
    field: '#163537',
    border: '#22494B',
    text: '#F0FCFB',
    textMuted: '#9FC2C0',
    primary: '#56D1C4',
    onPrimary: '#06282B',
    primaryText: '#78E0D4',
    primarySoft: '#0F3D3D',
    accent: '#FFD166',
    onAccent: '#06282B',
    heroGradient: ['#03252E', '#064852', '#0B666A'],
    categoryColors: {
      lift: '#56D9C6',
      pool: '#74BDFF',
      ice_rink: '#B5B0FF',
      museum: '#FFD166',
      sauna: '#FF9E85',
      other: '#A9DB7C',
    },
  },
  drawScene: () => ({
    glow: { x: 210, y: 146, color: '#D2FBE0' },
    shapes: [
      {
        path: drawRidge('0,120 28,108 54,120 80,114 120,134 170,126 260,130 400,112'),
        color: ['#4FA9A6', '#B8EBD8'],
      },
      ...drawMassif('horn', {
        rock: ['#2A7480', '#6DBDB2'],
        snow: '#F4FFFA',
        shade: '#06485C',
        transform: 'translate(80 12) scale(0.72)',
      }),
      // Water and the reflection of the massif
      { path: drawRidge('0,152 400,152'), color: ['#4FD6C8', '#04505E'] },
      ...drawMassif('horn', {
        rock: ['#17868C', '#2FA8A6'],
        snow: '#8FE3D8',
        shade: '#0A6875',
        transform: 'translate(80 200) scale(0.72 -0.24)',
      }),
      {
        path:
          drawConifers(
            '8,146 20,147 31,148 43,149 55,151 68,152 80,154 352,153 365,151 378,150 392,148',
            28,
          ) + 'M-800,144H0Q60,146 112,157H-800ZM402,146Q360,148 322,157H402Z',
        color: ['#0B5A5C', '#06414A'],
      },
      {
        path: 'M96,165h34M40,170h44M214,163h26M330,168h40M196,177h44',
        color: '#D2FBF0',
        strokeWidth: 1,
        opacity: 0.55,
      },
      // Sailing boat
      { path: 'M164,134v28h-17ZM166,141l11,21h-11Z', color: '#FFFFFF' },
      { path: 'M146,164h33l-6,6h-22Z', color: '#FFC53D' },
      {
        path: drawHill(184, 'C60,178 110,190 190,186S330,180 400,186'),
        color: ['#096C74', '#04303A'],
      },
      {
        path: drawHill(220, 'C80,210 150,230 240,222S350,214 400,220'),
        color: '#04303A',
        opacity: 0.6,
      },
    ],
  }),
};
