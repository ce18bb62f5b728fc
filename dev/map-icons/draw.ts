import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

/** How far a pixel lies outside the shape, measured from the icon's middle. Negative inside. */
type Shape = (x: number, y: number) => number;

const SIZE = 56;
// MapLibre colours an icon that is a distance field, with its outline at 3/4 and 8 pixels from 0 to 1.
const OUTLINE = 0.75;
const SPREAD = 8;

function arrow(x: number, y: number): number {
  const flank = Math.abs(x) * 0.92 - (y + 21) * 0.39;
  const notch = (y - 8) * 0.86 - Math.abs(x) * 0.51;
  return Math.max(flank, notch, Math.hypot(x, y) - 20.5);
}

const shapes: Record<string, Shape> = {
  arrow,
  disc: (x, y) => Math.hypot(x, y) - 12,
  square: (x, y) => Math.max(Math.abs(x), Math.abs(y)) - 11,
};

for (const [name, distance] of Object.entries(shapes)) {
  const icon = new PNG({ width: SIZE, height: SIZE });
  for (let pixel = 0; pixel < SIZE * SIZE; pixel++) {
    const outside = distance((pixel % SIZE) - (SIZE - 1) / 2, Math.floor(pixel / SIZE) - (SIZE - 1) / 2);
    icon.data[pixel * 4 + 3] = Math.round(255 * Math.min(1, Math.max(0, OUTLINE - outside / SPREAD)));
  }
  writeFileSync(new URL(`../../app/src/map/icons/${name}.png`, import.meta.url), PNG.sync.write(icon));
}
