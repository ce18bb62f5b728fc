import type { MapRef } from '@vis.gl/react-maplibre';
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { Colors } from '../ui/theme';
import type { Car, Overlay } from './canvas-contract';
import { paintCars, type Pixel, type Spot } from './paint-cars';

/** The id of the nearest car within this many pixels. */
export type CarFinder = (pixel: Pixel, reach: number) => string | undefined;

type Props = { map: MapRef; cars: readonly Car[]; overlays: Overlay[]; colors: Colors; ref: Ref<CarFinder> };

/** A car this far past the edge still shows in part. */
const MARGIN_PX = 20;

function paint(canvas: HTMLCanvasElement, { map, cars, overlays, colors }: Omit<Props, 'ref'>): Spot[] {
  const { clientWidth: width, clientHeight: height } = canvas;
  const middle = map.getCenter().lng;
  // The map repeats the world from east to west, and the user may have dragged it to another copy.
  const pixelOf = (lng: number, lat: number): Pixel =>
    map.project([lng + 360 * Math.round((middle - lng) / 360), lat]);
  const spots = cars
    .map((car) => {
      const { x, y } = pixelOf(car.lng, car.lat);
      return { x, y, car };
    })
    .filter(({ x, y }) => Math.min(x, y, width - x, height - y) > -MARGIN_PX);
  const stops = overlays
    .flatMap(({ data }) => data.features)
    .flatMap(({ geometry }) =>
      geometry.type === 'Point' ? [pixelOf(geometry.coordinates[0]!, geometry.coordinates[1]!)] : [],
    );
  paintCars({ pen: canvas.getContext('2d')!, width, height, colors }, spots, stops);
  return spots;
}

/**
 * The cars, on a plain canvas over the map. As a layer of the map, each move would draw every street again several
 * times, and on a computer with no GPU the page waits for each of those drawings.
 */
export function CarSheet({ map, cars, overlays, colors, ref }: Props): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const spots = useRef<Spot[]>([]);

  useEffect(() => {
    const repaint = (): void => {
      if (canvas.current) spots.current = paint(canvas.current, { map, cars, overlays, colors });
    };
    const frame = requestAnimationFrame(repaint);
    map.on('move', repaint);
    document.fonts.addEventListener('loadingdone', repaint);
    return () => {
      cancelAnimationFrame(frame);
      map.off('move', repaint);
      document.fonts.removeEventListener('loadingdone', repaint);
    };
  }, [map, cars, overlays, colors]);

  useImperativeHandle(ref, () => (pixel, reach) => {
    const away = ({ x, y }: Spot): number => Math.hypot(x - pixel.x, y - pixel.y);
    return spots.current.filter((spot) => away(spot) <= reach).sort((a, b) => away(a) - away(b))[0]?.car.id;
  });

  return <canvas ref={canvas} className="car-sheet" aria-hidden />;
}
