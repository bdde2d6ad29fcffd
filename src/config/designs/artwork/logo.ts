import type { Shape } from './shapes';

/** Edge length of the logo's coordinate system. `npm run icons` derives all brand assets from here. */
export const LOGO_SIZE = 100;
export const LOGO_GRADIENT = ['#12122E', '#1F5580'] as const;

export const LOGO_TILE: Shape = {
  path: 'M28,0H72Q100,0 100,28V72Q100,100 72,100H28Q0,100 0,72V28Q0,0 28,0Z',
  color: LOGO_GRADIENT,
};

/** The snow cap, the mountain and the plus. Gaps keep them distinct in a single colour. */
export const LOGO_MARK: Shape[] = [
  {
    path: 'M39.8,28.9Q42,25 44.2,28.9L54.3,47 48.5,51.2 42,45.2 35.5,51.2 29.7,47Z',
    color: '#FFFFFF',
  },
  {
    path: 'M28.1,49.8 35.8,55.4 42,49.6 48.2,55.4 55.9,49.8 60,57 63.6,52.4Q65.5,50 67.3,52.4L82.6,71.9Q85,75 81,75H18Q14,75 16,71.5Z',
    color: '#6FC3BD',
  },
  { path: 'M70,23V39M62,31H78', color: '#FF6B6B', strokeWidth: 6 },
];
