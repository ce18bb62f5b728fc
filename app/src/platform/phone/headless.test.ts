import { defineTask } from 'expo-task-manager';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { serverUrl: 'https://cabs.example.com' } } }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('./database', () => ({ openDatabase: jest.fn(), slotIn: () => ({ read: async () => null }) }));
jest.mock('../../App', () => ({}));

test('loading the bundle defines both tasks, with no screen and no request', async () => {
  const send = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network.'));
  jest.requireActual('../../../index');
  expect(defineTask).toHaveBeenCalledWith('share-location', expect.any(Function));
  expect(defineTask).toHaveBeenCalledWith('send-unsent', expect.any(Function));
  await new Promise((resolve) => setTimeout(resolve));
  expect(send).not.toHaveBeenCalled();
});
