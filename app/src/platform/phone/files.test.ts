import { printAsync } from 'expo-print';
import { createFiles } from './files';

jest.mock('expo/fetch', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

test('a double tap opens one print dialog, and a later tap another', async () => {
  const { print } = createFiles('https://cabs.example.com');
  await Promise.all([print('<p>One</p>'), print('<p>One</p>')]);
  await print('<p>Two</p>');
  expect(printAsync.mock.calls).toEqual([[{ html: '<p>One</p>' }], [{ html: '<p>Two</p>' }]]);
});
