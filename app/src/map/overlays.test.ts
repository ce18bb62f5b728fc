import { carsOverlay } from './cars-overlay';
import { stopsOverlay } from './overlays';

const ink = { colors: {}, font: 'Test Sans' };

test('an icon’s padding is an array, since Android’s map crashes on a number', () => {
  const layers = [stopsOverlay(null, null, ink), carsOverlay([], ink)].flatMap((overlay) => overlay.layers);
  const paddings = layers.map(({ layout }) => layout?.['icon-padding']).filter((one) => one !== undefined);
  expect(paddings).toEqual([expect.any(Array), expect.any(Array)]);
});
