import { drawJpeg } from '../standIns/drawJpeg';

const SKY_HUES = [200, 30, 215, 345, 185];

/** Draws a fjord whose colours and peaks depend on `seed`. */
export function drawLandscape(seed: number, width: number, height: number): Uint8Array {
  const skyHue = SKY_HUES[seed % SKY_HUES.length] ?? 0;
  return drawJpeg({ width, height, jpegQuality: 70 }, context => {
    context.scale(width, height);
    const sky = context.createLinearGradient(0, 0, 0, 0.7);
    sky.addColorStop(0, `hsl(${skyHue} 65% 74%)`);
    sky.addColorStop(1, `hsl(${skyHue} 75% 94%)`);
    context.fillStyle = sky;
    context.fillRect(0, 0, 1, 1);

    for (const depth of [0, 1, 2]) {
      context.beginPath();
      context.moveTo(0, 1);
      for (let step = 0; step <= 8; step += 1) {
        context.lineTo(
          step / 8,
          0.36 + depth * 0.12 + 0.1 * Math.sin(seed + step * (2.1 + depth * 0.6)),
        );
      }
      context.lineTo(1, 1);
      context.fillStyle = `hsl(${205 - depth * 28} 24% ${62 - depth * 16}%)`;
      context.fill();
    }

    context.fillStyle = 'hsl(197 50% 36%)';
    context.fillRect(0, 0.76, 1, 0.24);
  });
}
