/** Scenes use these coordinates. The sky continues above them and the ridges to their left. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 260;

export interface Shape {
  /** SVG path data. */
  path: string;
  /** One colour, or the top and bottom colours of a gradient. */
  color: string | readonly [string, string];
  /** Strokes the path instead of filling it. */
  strokeWidth?: number;
  opacity?: number;
  /** SVG transform list. */
  transform?: string;
}

export interface Scene {
  /** An elliptical light on the horizon, behind all shapes. */
  glow: { x: number; y: number; color: string };
  /** From back to front. The last shape covers the bottom edge. */
  shapes: Shape[];
}

export type Point = readonly [x: number, y: number];

/** Parses `x,y` pairs separated by spaces. */
export function parsePoints(points: string): Point[] {
  return points.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

/** Returns a deterministic, irregular value from 0 to 1. */
export function getNoise(seed: number): number {
  return (Math.abs(Math.round(Math.sin(seed * 12.9898) * 43_758)) % 101) / 100;
}

export function repeatPath(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

/** Fills the area below `points` (x from 0 to 400), repeated twice to the left for wide frames. */
export function drawRidge(points: string): string {
  const ridge = parsePoints(points);
  const shifted = ridge.map(([x, y]) => `${x - 2 * SCENE_WIDTH},${y}`);
  const mirrored = ridge.map(([x, y]) => `${-x},${y}`).reverse();
  return `M${[...shifted, ...mirrored, points].join(' ')}h2V${SCENE_HEIGHT + 2}H${-2 * SCENE_WIDTH}Z`;
}

/** Fills the area below `curves`: path commands that lead from (0, `startY`) to x 400. */
export function drawHill(startY: number, curves: string): string {
  const left = -2 * SCENE_WIDTH;
  return `M${left},${startY}q200,-24 400,0t400,0${curves}h2V${SCENE_HEIGHT + 2}H${left}Z`;
}
