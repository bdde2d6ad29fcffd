import { drawMassif } from '../artwork/massifs';
import { drawBirds, drawConifers } from '../artwork/motifs';
import { drawCircle, drawHill, drawRidge } from '../artwork/shapes';
import type { Design } from '../Design';

export const alpenglow: Design = {
  light: {
    background: '#FFF8F7',
    surface: '#FFFFFF',
    field: '#FBEDED',
    border: '#F1DADC',
    text: '#33122B',
    textMuted: '#74546A',
    primary: '#F5A3B5',
    onPrimary: '#33122B',
    primaryText: '#A3234F',
    primarySoft: '#FDE6EB',
    accent: '#C92A5B',
    onAccent: '#FFFFFF',
    heroGradient: ['#2E1040', '#74205A', '#B23A5A'],
    categoryColors: {
      lift: '#B82453',
      pool: '#3F5FB5',
      ice_rink: '#7B3FB8',
      museum: '#86600F',
      sauna: '#B8431A',
      other: '#6B5568',
    },
  },
  dark: {
    background: '#190D18',
    surface: '#2A1627',
    field: '#382034',
    border: '#4B2D45',
    text: '#FFF5F7',
    textMuted: '#CDAFC0',
    primary: '#F29DB4',
    onPrimary: '#33122B',
    primaryText: '#FFB0C5',
    primarySoft: '#482038',
    accent: '#FF9A76',
    onAccent: '#33122B',
    heroGradient: ['#260D36', '#5F1A4D', '#9A3150'],
    categoryColors: {
      lift: '#FF8FB1',
      pool: '#9DB6FF',
      ice_rink: '#D3A4FF',
      museum: '#F2C879',
      sauna: '#FF9A76',
      other: '#CDB6C8',
    },
  },
  drawScene: () => ({
    glow: { x: 190, y: 162, color: '#FFB070' },
    shapes: [
      { path: drawCircle(108, 142, 25), color: ['#FFF0C2', '#FFAA70'] },
      {
        path: drawRidge('0,140 24,128 46,138 66,134 96,152 126,146 160,156 260,140 400,134'),
        color: ['#C9557A', '#F7947E'],
      },
      ...drawMassif('towers', {
        rock: ['#FFA66E', '#C8447A'],
        snow: ['#FFE2B0', '#E0688A'],
        shade: '#5E1560',
      }),
      { path: drawBirds('140,108 156,116 128,120'), color: '#4A1548', strokeWidth: 1.1 },
      {
        path: drawRidge(
          '0,158 34,152 70,166 110,170 160,180 210,172 250,178 310,166 356,170 400,154',
        ),
        color: ['#8E2C66', '#4A1650'],
      },
      {
        path:
          drawConifers('10,182 23,184 36,187 50,190 330,192 344,188 358,186 373,182 390,180', 30) +
          drawHill(180, 'C80,190 130,204 210,202S340,186 400,178'),
        color: ['#50174F', '#2E1040'],
      },
      { path: drawHill(226, 'C90,208 180,236 270,228S360,214 400,216'), color: '#260D36' },
    ],
  }),
};
