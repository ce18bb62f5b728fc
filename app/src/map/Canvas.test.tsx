import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Canvas } from './Canvas';

jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Camera: 'Camera', Images: 'Images' }));

test('nothing can aim the phone’s map before it has loaded', async () => {
  const camera = createRef();
  await render(<Canvas ref={camera} label="Map" mapStyle="" initialBounds={[0, 0, 1, 1]} overlays={[]} />);
  expect(camera.current).toBeNull();
  await fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');
  expect(camera.current).toHaveProperty('centreOn');
});
