import { drawMassif } from '../artwork/massifs';
import { drawBirds, drawConifers } from '../artwork/motifs';
import { drawHill, drawRidge } from '../artwork/shapes';
import type { Design } from '../Design';

export const larch: Design = {
  light: {
    background: '#FDF9F0',
    surface: '#FFFFFF',
    field: '#F6EEDD',
    border: '#E9DDC4',
    text: '#2E1D0E',
    textMuted: '#6B5940',
    primary: '#E9B44C',
    onPrimary: '#2E1D0E',
    primaryText: '#80500A',
    primarySoft: '#FBEDCB',
    accent: '#B8480F',
    onAccent: '#FFFFFF',
    heroGradient: ['#35190E', '#73330F', '#A3520F'],
    categoryColors: {
      lift: '#A8430C',
      pool: '#23696B',
      ice_rink: '#4F5E94',
      museum: '#7F6200',
      sauna: '#962F4A',
      other: '#52691F',
    },
  },
  dark: {
    background: '#17110A',
    surface: '#261C11',
    field: '#342718',
    border: '#483722',
    text: '#FFF9EE',
    textMuted: '#C9B79B',
    primary: '#E8B654',
    onPrimary: '#2E1D0E',
    primaryText: '#F3C872',
    primarySoft: '#403012',
    accent: '#FF9A52',
    onAccent: '#2E1D0E',
    heroGradient: ['#2A140B', '#5E2A0E', '#8C450E'],
    categoryColors: {
      lift: '#FF9A52',
      pool: '#7FCBC4',
      ice_rink: '#AAB6E6',
      museum: '#EDCB5C',
      sauna: '#F59AA6',
      other: '#B4CC7A',
    },
  },
  drawScene: () => ({
    glow: { x: 190, y: 156, color: '#FFD983' },
    shapes: [
      {
        path: drawRidge('0,134 30,118 52,128 84,114 120,136 170,128 260,136 400,120'),
        color: ['#C4854A', '#F0C27E'],
      },
      ...drawMassif('horn', {
        rock: ['#8A5636', '#DDA35F'],
        snow: ['#FFFBEF', '#FFE3AE'],
        shade: '#5A2A1C',
        transform: 'translate(8 20) scale(0.88)',
      }),
      { path: drawBirds('122,106 138,112'), color: '#4A230F', strokeWidth: 1.1 },
      {
        path:
          drawConifers(
            '6,158 19,158 31,160 44,161 58,164 71,166 85,168 99,171 114,173 130,175 222,176 237,174 251,172 266,170 281,168 296,165 312,163',
            28,
          ) + drawHill(156, 'C70,160 110,178 180,176S320,160 400,152'),
        color: ['#FFC845', '#A8480C'],
      },
      {
        path: drawConifers('14,184 36,186 57,188 80,190 272,190 294,188 316,186', 44),
        color: ['#F59A23', '#96400C'],
      },
      { path: drawConifers('338,190 365,192 392,190', 104), color: ['#FFD95E', '#C4600E'] },
      { path: 'M338,118l2,76h-4ZM365,116l2,78h-4ZM392,120l2,74h-4Z', color: '#77330D' },
      {
        path: drawHill(180, 'C80,182 130,190 210,186S340,180 400,184'),
        color: ['#77330D', '#35190E'],
      },
      { path: drawHill(222, 'C90,208 170,234 260,226S360,212 400,214'), color: '#2E160C' },
    ],
  }),
};
