import '../support/nativeModules';
import {validate as isUuid} from 'uuid';
import {createDeviceServices} from '@device/createDeviceServices';

const services = createDeviceServices({
  backendUrl: 'https://backend.example',
  onEntry: jest.fn(),
});

it('creates distinct UUIDs', () => {
  const ids = [services.createId(), services.createId()];

  expect(new Set(ids.filter(isUuid)).size).toBe(2);
});

it('reads a stored preference', async () => {
  await services.preferences.setItem('lens', 'EUR');

  expect(await services.preferences.getItem('lens')).toBe('EUR');
});

it('reads a removed preference as null', async () => {
  await services.preferences.setItem('lens', 'EUR');
  await services.preferences.removeItem('lens');

  expect(await services.preferences.getItem('lens')).toBeNull();
});
