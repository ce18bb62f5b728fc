import { overlap, tagPlacer, type Box } from '@cab/core/map/name-tags';
import { faces } from '../ui/fonts';
import { CORNER, type Colors } from '../ui/theme';
import type { Car } from './canvas-contract';
import { markerImage } from './marker-image';

export type Pixel = { x: number; y: number };
export type Spot = Pixel & { car: Car };
type Sheet = { pen: CanvasRenderingContext2D; width: number; height: number; colors: Colors };

const MARKER_SIZES = [22, 16, 12];
const SMALLEST_MARKER = 9;
const RING_RADIUS = 20;
/** With more cars than this in view, hardly a name finds room. */
const MOST_NAMED = 300;
const NAME_FONT = `600 12px ${faces.bold.fontFamily}`;
const NOTE_FONT = `11px ${faces.regular.fontFamily}`;
/** The corner that the map's buttons take. */
const BUTTONS = { width: 54, height: 150 };
const TAG = { height: 30, padding: 5 };

/** Markers shrink in a crowd, so that the streets still show between them. */
function markerSize({ width, height }: Sheet, cars: number): number {
  return MARKER_SIZES.find((size) => 2 * cars * size ** 2 < width * height) ?? SMALLEST_MARKER;
}

function paintMarker({ pen, colors }: Sheet, { x, y, car }: Spot, size: number): void {
  const image = markerImage(colors[car.tone], colors.paper, car.headingDeg, size * devicePixelRatio);
  // On whole pixels of the screen, an image is copied and not resampled.
  const corner = (centre: number): number => Math.round(centre * devicePixelRatio - image.width / 2);
  pen.drawImage(image, corner(x), corner(y));
}

function paintRing({ pen, colors }: Sheet, { x, y }: Spot): void {
  pen.beginPath();
  pen.arc(x * devicePixelRatio, y * devicePixelRatio, (RING_RADIUS - 1) * devicePixelRatio, 0, 2 * Math.PI);
  Object.assign(pen, { fillStyle: colors.paper, strokeStyle: colors.ink, lineWidth: 2 * devicePixelRatio });
  pen.fill();
  pen.stroke();
}

function paintTag({ pen, colors }: Sheet, box: Box, { name = '', note = '', tone, selected }: Car): void {
  const [x, y] = [Math.round(box.x), Math.round(box.y)];
  pen.beginPath();
  pen.roundRect(x + 0.5, y + 0.5, box.width - 1, box.height - 1, CORNER);
  Object.assign(pen, {
    fillStyle: colors.paper,
    strokeStyle: selected ? colors.ink : colors.rule,
    lineWidth: 1,
  });
  pen.fill();
  pen.stroke();
  Object.assign(pen, { font: NAME_FONT, fillStyle: colors[tone] }).fillText(name, x + TAG.padding, y + 13);
  Object.assign(pen, { font: NOTE_FONT, fillStyle: colors.faint }).fillText(note, x + TAG.padding, y + 25);
}

/** A stop's marker, with its word above. */
function stopBox({ x, y }: Pixel): Box {
  return { x: x - 24, y: y - 27, width: 48, height: 37 };
}

function carBox({ x, y, car }: Spot, size: number): Box {
  const side = car.selected ? 2 * RING_RADIUS : size;
  return { x: x - side / 2, y: y - side / 2, width: side, height: side };
}

/** The selected car is always named. Another is if its tag would hide no car, stop or tag. */
function paintTags(sheet: Sheet, spots: Spot[], stops: Pixel[], size: number): void {
  const { pen } = sheet;
  const named = spots
    .filter(({ car }) => car.name && (car.selected || spots.length <= MOST_NAMED))
    .sort((a, b) => Number(!a.car.selected) - Number(!b.car.selected));
  const widths = (font: string, line: 'name' | 'note'): number[] => {
    pen.font = font;
    return named.map(({ car }) => pen.measureText(car[line] ?? '').width);
  };
  const [names, notes] = [widths(NAME_FONT, 'name'), widths(NOTE_FONT, 'note')];
  const buttons = { ...BUTTONS, x: sheet.width - BUTTONS.width, y: 0 };
  const place = tagPlacer(sheet, [
    buttons,
    ...spots.map((spot) => carBox(spot, size)),
    ...stops.map(stopBox),
  ]);
  named.forEach((spot, index) => {
    const width = Math.ceil(Math.max(names[index]!, notes[index]!)) + 2 * TAG.padding;
    const box = place(carBox(spot, size), { width, height: TAG.height }, spot.car.selected);
    if (box) paintTag(sheet, box, spot.car);
  });
}

export function paintCars(sheet: Sheet, spots: Spot[], stops: Pixel[]): void {
  const { pen, width, height } = sheet;
  // Sizing a canvas also clears it.
  pen.canvas.width = Math.round(width * devicePixelRatio);
  pen.canvas.height = Math.round(height * devicePixelRatio);
  const size = markerSize(sheet, spots.length);
  for (const spot of spots) {
    // A pickup or drop must show through the cars round it.
    pen.globalAlpha = stops.some((stop) => overlap(stopBox(stop), carBox(spot, size / 2))) ? 0.35 : 1;
    paintMarker(sheet, spot, size);
  }
  pen.globalAlpha = 1;
  for (const spot of spots.filter(({ car }) => car.selected)) {
    paintRing(sheet, spot);
    paintMarker(sheet, spot, markerSize(sheet, 1));
  }
  pen.scale(devicePixelRatio, devicePixelRatio);
  paintTags(sheet, spots, stops, size);
}
