import { drawMassif } from '../artwork/massifs';
import { drawDots } from '../artwork/motifs';
import { drawHill, drawRidge } from '../artwork/shapes';
import type { Design } from '../Design';

export const glacier: Design = {
  light: {
    background: '#F5FAFE',
    surface: '#FFFFFF',
    field: '#E9F2FA',
    border: '#D5E3F0',
    text: '#0B2239',
    textMuted: '#4A6076',
    primary: '#8CCBF2',
    onPrimary: '#0B2239',
    primaryText: '#0F5C99',
    primarySoft: '#DFF0FC',
    accent: '#1668D6',
    onAccent: '#FFFFFF',
    heroGradient: ['#082B59', '#0E4F94', '#1A6CB0'],
    categoryColors: {
      lift: '#1259BA',
      pool: '#087080',
      ice_rink: '#6A4BC4',
      museum: '#4E5F78',
      sauna: '#B23A62',
      other: '#1E7350',
    },
  },
  dark: {
    background: '#08131F',
    surface: '#112336',
    field: '#1A3047',
    border: '#27425E',
    text: '#F2F9FF',
    textMuted: '#A3BAD0',
    primary: '#86C8F2',
    onPrimary: '#08203A',
    primaryText: '#96D2F8',
    primarySoft: '#143650',
    accent: '#6FB1FF',
    onAccent: '#08203A',
    heroGradient: ['#071F42', '#0C3F78', '#165C99'],
    categoryColors: {
      lift: '#6FB1FF',
      pool: '#5ED6E8',
      ice_rink: '#BBA9FF',
      museum: '#B4C4D9',
      sauna: '#FF9DB8',
      other: '#7EDCB0',
    },
  },
  drawScene: () => ({
    glow: { x: 250, y: 160, color: '#C9F1FF' },
    shapes: [
      {
        path: drawRidge(
          '0,128 26,112 44,122 70,116 104,136 150,124 190,138 260,128 350,112 376,96 400,108',
        ),
        color: ['#7DB6E3', '#C4E6F8'],
      },
      ...drawMassif('horn', {
        rock: ['#6FA5D6', '#B3DCF4'],
        snow: '#F2FAFF',
        shade: '#2A6BB8',
        transform: 'translate(-72 72) scale(0.6)',
      }),
      ...drawMassif('pyramid', {
        rock: ['#2F5F9E', '#8CC0E6'],
        snow: ['#FFFFFF', '#DDF2FF'],
        shade: '#1553A8',
      }),
      // Ice field, crevasses and ice cliff
      {
        path: drawHill(158, 'C70,146 130,160 200,152S330,144 400,152'),
        color: ['#FFFFFF', '#7FCBF0'],
      },
      {
        path: 'M40,160l34,-2 22,3 -24,-1ZM150,162l40,-4 30,1 -30,2ZM262,155l36,-2 34,3 -34,0ZM330,162l30,-2 26,3 -27,0Z',
        color: '#6DB8E6',
      },
      {
        path: drawRidge(
          '0,170 28,166 44,172 82,167 104,174 140,168 170,175 206,167 236,172 270,164 300,171 338,167 366,173 400,166',
        ),
        color: ['#2287CC', '#062650'],
      },
      {
        path: 'M28,166 44,172 36,198ZM82,167 104,174 90,200ZM140,168 170,175 152,202ZM206,167 236,172 216,200ZM270,164 300,171 284,200ZM338,167 366,173 348,198Z',
        color: '#0B4A8F',
        opacity: 0.6,
      },
      {
        path: drawRidge('0,184 60,188 120,185 190,190 260,185 330,188 400,183'),
        color: ['#0C4585', '#061F45'],
      },
      // Rope team
      {
        path:
          drawDots('196,143 212,141 228,139', 1.7) +
          'M194,145h4l1,9h-1.5l-1.5,-4 -1.5,4h-1.5ZM210,143h4l1,9h-1.5l-1.5,-4 -1.5,4h-1.5ZM226,141h4l1,9h-1.5l-1.5,-4 -1.5,4h-1.5Z',
        color: '#E2452F',
      },
      { path: 'M197,149q8,2 15,-2q8,2 15,-2', color: '#0B2239', strokeWidth: 0.5 },
    ],
  }),
};
