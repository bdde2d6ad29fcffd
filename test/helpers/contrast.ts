export const MINIMUM_TEXT_CONTRAST = 4.5;

export function parseHexColor(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function calculateLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio of two sRGB colours. */
export function calculateContrast(left: number[], right: number[]): number {
  const ratio = (calculateLuminance(left) + 0.05) / (calculateLuminance(right) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
