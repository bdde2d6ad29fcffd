import { drawMassif } from '../artwork/massifs';
import { drawConifers, drawDots, drawStars } from '../artwork/motifs';
import { drawHill, drawRidge } from '../artwork/shapes';
import type { Design } from '../Design';

export const night: Design = {
  light: {
    background: '#F9F8FF',
    surface: '#FFFFFF',
    field: '#EFEDFB',
    border: '#DFDBF3',
    text: '#1A1440',
    textMuted: '#5C5782',
    primary: '#B7A8FA',
    onPrimary: '#1A1440',
    primaryText: '#5636C2',
    primarySoft: '#EBE6FF',
    accent: '#6340DB',
    onAccent: '#FFFFFF',
    heroGradient: ['#0B0824', '#241663', '#48309A'],
    categoryColors: {
      lift: '#5B38D0',
      pool: '#1F62B8',
      ice_rink: '#0E6F7A',
      museum: '#8A5E00',
      sauna: '#B02F80',
      other: '#5C5880',
    },
  },
  dark: {
    background: '#0B0919',
    surface: '#17132E',
    field: '#221D40',
    border: '#322B58',
    text: '#F7F5FF',
    textMuted: '#B3ADD6',
    primary: '#AE9DFA',
    onPrimary: '#1A1440',
    primaryText: '#C3B6FF',
    primarySoft: '#2B2358',
    accent: '#FFD37A',
    onAccent: '#1A1440',
    heroGradient: ['#100B30', '#201457', '#3D2888'],
    categoryColors: {
      lift: '#B39DFF',
      pool: '#7DB8FF',
      ice_rink: '#72E0E6',
      museum: '#FFD37A',
      sauna: '#FF94D2',
      other: '#C5C2DB',
    },
  },
  drawScene: () => ({
    glow: { x: 190, y: 170, color: '#B78CF5' },
    shapes: [
      { path: drawStars(150, 4), color: '#FFFFFF', opacity: 0.3 },
      {
        path: drawStars(30) + drawDots('24,104 58,96 96,110 132,98 168,106 204,92 232,100', 0.6),
        color: '#FFFFFF',
        opacity: 0.9,
      },
      // Crescent moon and two bright stars
      {
        path: 'M358,14a16,16 0 1 0 17,22a14,14 0 0 1 -17,-22ZM322,2l1.2,4.8 4.8,1.2 -4.8,1.2 -1.2,4.8 -1.2,-4.8 -4.8,-1.2 4.8,-1.2ZM384,66l1,3 3,1 -3,1 -1,3 -1,-3 -3,-1 3,-1Z',
        color: '#FFEDB8',
      },
      {
        path: drawRidge(
          '0,138 26,122 48,134 78,118 110,140 150,132 190,146 300,130 372,112 400,122',
        ),
        color: ['#46349A', '#7A5CCB'],
      },
      ...drawMassif('pyramid', {
        rock: ['#3A2C8A', '#5A43AE'],
        snow: ['#F1ECFF', '#A996F0'],
        shade: '#150C52',
        transform: 'translate(34 26) scale(0.88)',
      }),
      {
        path:
          drawConifers(
            '10,166 24,166 38,168 53,169 68,171 330,174 346,172 361,170 377,168 393,166',
            32,
          ) + drawHill(164, 'C70,168 110,178 190,177S330,174 400,164'),
        color: ['#20155A', '#0F0A30'],
      },
      // Lit tent
      { path: 'M112,180a40,5 0 1 0 80,0a40,5 0 1 0 -80,0Z', color: '#FFB84D', opacity: 0.2 },
      { path: 'M144,156h20l15,23h-50Z', color: ['#FFC65C', '#F08A3C'] },
      { path: 'M144,156l13,23h-28Z', color: '#FFE9A8' },
      { path: 'M144,164l5,15h-11Z', color: '#B9532A' },
      { path: drawHill(220, 'C90,206 170,232 260,224S360,208 400,210'), color: '#0B0824' },
    ],
  }),
};
