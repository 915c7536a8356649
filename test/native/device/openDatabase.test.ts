import {NativeModules} from 'react-native';
import {openDeviceDatabase} from '@device/database';

const open = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  NativeModules.SQLite = {open: open.mockReset()};
});

it('opens the database in the directory that iOS backs up', () => {
  openDeviceDatabase();

  expect(open.mock.calls[0][0].dblocation).toBe('libs');
});

it('rejects when the native module cannot open the file', async () => {
  open.mockImplementation((_options, _onSuccess, onError) => onError());

  await expect(openDeviceDatabase()).rejects.toThrow('Could not open database');
});

it('rejects when the native module never replies', async () => {
  const opening = openDeviceDatabase();
  jest.advanceTimersByTime(15_000);

  await expect(opening).rejects.toThrow('did not open within 15000 ms');
});
