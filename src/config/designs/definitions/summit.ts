import { drawMassif } from '../artwork/massifs';
import { drawConifers, drawStars } from '../artwork/motifs';
import { drawCircle, drawHill, drawRidge } from '../artwork/shapes';
import type { Design } from '../Design';

export const summit: Design = {
  light: {
    background: '#FFFFFF',
    surface: '#FFFFFF',
    field: '#F3F6FA',
    border: '#E4E8EF',
    text: '#12122E',
    textMuted: '#566178',
    primary: '#5DA9A4',
    onPrimary: '#12122E',
    primaryText: '#1F6B66',
    primarySoft: '#E7F3F2',
    accent: '#FF6B6B',
    onAccent: '#12122E',
    heroGradient: ['#12122E', '#1B3F73', '#2A7480'],
    categoryColors: {
      lift: '#2F5FC4',
      pool: '#0B7590',
      ice_rink: '#6650C7',
      museum: '#9A5B12',
      sauna: '#B93C3C',
      other: '#3E7350',
    },
  },
  dark: {
    background: '#0F1218',
    surface: '#1A2130',
    field: '#232B3C',
    border: '#2E384C',
    text: '#F8FAFC',
    textMuted: '#A8B3C4',
    primary: '#7BC4BF',
    onPrimary: '#12122E',
    primaryText: '#8FD3CE',
    primarySoft: '#1C3539',
    accent: '#FF7B7B',
    onAccent: '#12122E',
    heroGradient: ['#14163A', '#1A3A5C', '#25646E'],
    categoryColors: {
      lift: '#8FB2FF',
      pool: '#5FCBE6',
      ice_rink: '#B7A8FF',
      museum: '#E8B26B',
      sauna: '#FF9C94',
      other: '#8FD0A5',
    },
  },
  drawScene: () => ({
    glow: { x: 225, y: 158, color: '#FFC2A0' },
    shapes: [
      { path: drawStars(70, 4), color: '#FFFFFF', opacity: 0.2 },
      { path: drawStars(16), color: '#FFFFFF', opacity: 0.6 },
      { path: drawCircle(140, 129, 19), color: '#FFE6C4' },
      {
        path: drawRidge(
          '0,136 22,122 36,128 62,108 76,120 86,118 112,140 132,132 160,146 240,130 330,140 400,124',
        ),
        color: ['#5583AB', '#8FC0C4'],
      },
      {
        path: 'M62,108 76,120 86,118 112,140 122,176 74,176 68,146 59,134 65,122ZM22,122 36,128 42,170 20,170 25,140Z',
        color: '#274C80',
        opacity: 0.3,
      },
      ...drawMassif('horn', {
        rock: ['#4468A8', '#5C9DB0'],
        snow: ['#FFFFFF', '#FFDCCB'],
        shade: '#1B2F73',
      }),
      {
        path: drawRidge(
          '0,150 30,146 58,156 84,152 130,170 176,176 220,168 250,174 300,162 344,166 400,146',
        ),
        color: ['#2B7384', '#153A5E'],
      },
      {
        path:
          drawConifers(
            '12,176 24,178 35,181 47,182 60,186 72,188 286,190 298,188 311,185 323,184',
            24,
          ) + drawHill(174, 'C70,180 120,200 200,198S330,180 400,176'),
        color: ['#174663', '#12203F'],
      },
      // Cable car
      {
        path: 'M196,160Q310,150 402,108M338,134v11M190,160h12M196,160l-4,18M196,160l4,18',
        color: '#12122E',
        strokeWidth: 1.1,
      },
      {
        path: 'M332,144h12q4,0 4.5,5l0.5,8q0,5 -5,5h-12q-5,0 -5,-5l0.5,-8q0.5,-5 4.5,-5Z',
        color: '#FF6B6B',
      },
      { path: 'M330.5,147.5h6.5v6h-7ZM339,147.5h6.5l0.5,6h-7Z', color: '#FFF3E4' },
      {
        path:
          drawConifers('358,212 375,208 392,206', 48) +
          drawHill(216, 'C90,206 170,232 260,224S360,206 400,204'),
        color: ['#111C3B', '#12122E'],
      },
    ],
  }),
};
