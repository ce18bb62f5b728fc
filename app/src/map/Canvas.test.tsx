import { LogManager } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Canvas } from './Canvas';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Images: 'Images',
  LogManager: { onLog: jest.fn() },
}));

const props = { label: 'Map', mapStyle: '', initialBounds: [0, 0, 1, 1], overlays: [] };

test('nothing can aim the phone’s map before it has loaded', async () => {
  const camera = createRef();
  await render(<Canvas ref={camera} {...props} />);
  expect(camera.current).toBeNull();
  await fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');
  expect(camera.current).toHaveProperty('centreOn');
});

test('the phone’s map gives way when its tiles fail, but not for one', async () => {
  const onFail = jest.fn();
  await render(<Canvas {...props} onFail={onFail} />);
  const [[log]] = LogManager.onLog.mock.calls;
  const fail = (x) =>
    log({ message: `[Style]: Failed to load tile 2/${x}/1=>2 for source streets: timeout` });
  fail(0);
  expect(onFail).not.toHaveBeenCalled();
  [1, 2, 3].forEach(fail);
  expect(onFail).toHaveBeenCalledTimes(1);
});
