import { createRandom } from '../scenarios/createRandom';

const WIDTH = 1_200;
const HEIGHT = 900;
const SKY_HUES = [205, 18, 265, 190, 335, 220];

/** Draws a mountain landscape as a JPEG. The same `seed` gives the same picture. */
export async function drawSamplePhoto(seed: number): Promise<Uint8Array<ArrayBuffer>> {
  const getRandom = createRandom(seed + 100);
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas returned no 2d context');
  const hue = SKY_HUES[seed % SKY_HUES.length] ?? 0;

  const skyGradient = context.createLinearGradient(0, 0, 0, HEIGHT * 0.6);
  skyGradient.addColorStop(0, `hsl(${hue} 70% 58%)`);
  skyGradient.addColorStop(1, `hsl(${hue + 25} 85% 88%)`);
  context.fillStyle = skyGradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#fff8e4';
  context.arc(WIDTH * (0.3 + getRandom() * 0.4), HEIGHT * 0.2, 56, 0, 2 * Math.PI);
  context.fill();

  for (let layerIndex = 0; layerIndex < 5; layerIndex += 1) {
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x < WIDTH + 200; x += 60 + getRandom() * 120) {
      context.lineTo(
        x,
        HEIGHT * (0.26 + layerIndex * 0.14) + getRandom() * (200 - layerIndex * 32),
      );
    }
    context.lineTo(WIDTH + 200, HEIGHT);
    context.fillStyle = `hsl(${215 + (hue % 40)} 38% ${95 - layerIndex * 19}%)`;
    context.fill();
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}
