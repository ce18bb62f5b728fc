import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Sheet } from './Sheet';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('a dialog is a modal on Android, for its Back button, and never one on iOS', async () => {
  const close = jest.fn();
  await render(<Sheet title="End trip" onClose={close} />);
  expect(screen.root.type).toBe(Platform.OS === 'ios' ? 'RNSFullWindowOverlay' : 'Modal');
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(close).toHaveBeenCalled();
});
