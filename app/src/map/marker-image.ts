/** Shapes one unit high, about their centre. */
const ARROW = 'M0 -.55 L.44 .47 L0 .24 L-.44 .47 Z';
const DISC = 'M-.37 0 a.37 .37 0 1 0 .74 0 a.37 .37 0 1 0 -.74 0';
const HALO = 0.16;
const HEADING_STEP = 10;

const images = new Map<string, HTMLCanvasElement>();

function draw(fill: string, halo: string, headingDeg: number, size: number): HTMLCanvasElement {
  const side = 2 * Math.ceil(0.75 * size);
  const image = Object.assign(document.createElement('canvas'), { width: side, height: side });
  const pen = image.getContext('2d')!;
  const shape = new Path2D(headingDeg < 0 ? DISC : ARROW);
  pen.setTransform(
    new DOMMatrix()
      .translate(side / 2, side / 2)
      .rotate(headingDeg)
      .scale(size),
  );
  Object.assign(pen, { fillStyle: fill, strokeStyle: halo, lineWidth: HALO, lineJoin: 'round' });
  pen.stroke(shape);
  pen.fill(shape);
  return image;
}

/** An arrow, or a disc for no heading. Each is drawn once, since copying it is far quicker than filling its shape. */
export function markerImage(fill: string, halo: string, headingDeg: number, size: number): HTMLCanvasElement {
  const heading = headingDeg < 0 ? -1 : Math.round(headingDeg / HEADING_STEP) * HEADING_STEP;
  const key = `${fill} ${halo} ${heading} ${size}`;
  if (!images.has(key)) images.set(key, draw(fill, halo, heading, size));
  return images.get(key)!;
}
