import { drawCircle, getNoise, parsePoints, repeatPath } from './shapes';

/** The right half of a conifer of height 1, from its tip down. */
const CONIFER_OUTLINE = parsePoints(
  '0,1 0.13,0.68 0.06,0.69 0.21,0.38 0.11,0.4 0.29,0.08 0.03,0.12 0.03,-0.1',
);

function drawConifer(x: number, baseY: number, height: number): string {
  const listSide = (direction: number) =>
    CONIFER_OUTLINE.map(
      ([dx, dy]) =>
        `${(x + direction * dx * height).toFixed(1)},${(baseY - dy * height).toFixed(1)}`,
    );
  return `M${[...listSide(1), ...listSide(-1).reverse()].join(' ')}Z`;
}

/** Draws one conifer on each of `points`, between 65 and 100 % of `maximumHeight` tall. */
export function drawConifers(points: string, maximumHeight: number): string {
  return parsePoints(points)
    .map(([x, y]) => drawConifer(x, y, maximumHeight * (0.65 + 0.35 * getNoise(x))))
    .join('');
}

export function drawBirds(points: string): string {
  return parsePoints(points)
    .map(([x, y]) => `M${x},${y}q3,-2.6 5.5,0.8q2.5,-3.4 5.5,-1.6`)
    .join('');
}

export function drawDots(points: string, radius: number): string {
  return parsePoints(points)
    .map(([x, y]) => drawCircle(x, y, radius))
    .join('');
}

/** Scatters stars right of `minimumX`. The default avoids text; further left they must be faint. */
export function drawStars(count: number, minimumX = 304): string {
  return repeatPath(count, (index) =>
    drawCircle(
      minimumX + Math.round(getNoise(index + count) * (396 - minimumX)),
      70 - Math.round((index / count) ** 1.6 * 340),
      index % 5 === 0 ? 1 : 0.5,
    ),
  );
}

export function drawCloud(x: number, y: number): string {
  return `M${x},${y}a7,7 0 0 1 4,-13a11,11 0 0 1 20,-5a8.5,8.5 0 0 1 14,6a6,6 0 0 1 3,12Z`;
}
