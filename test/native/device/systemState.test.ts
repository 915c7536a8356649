import {
  emitNativeEvent,
  flushPromises,
  nativeModules,
  setPlatform,
} from '../support/nativeModules';
import {Settings} from 'react-native';
import {onForeground} from '@device/appState';
import {clipboard} from '@device/clipboard';
import {onReconnect} from '@device/connectivity';
import {getDecimalMark} from '@device/decimalMark';

const listener = jest.fn();
let unsubscribe;

global.fetch = jest.fn(() => new Promise(() => {}));

afterEach(() => unsubscribe?.());

describe('onForeground', () => {
  const emitStates = (...states) =>
    states.forEach(state => emitNativeEvent('appState:change', state));

  it('emits when iOS returns from the background', () => {
    unsubscribe = onForeground(listener);
    emitStates('inactive', 'background', 'active');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores an iOS system prompt', () => {
    unsubscribe = onForeground(listener);
    emitStates('inactive', 'active');

    expect(listener).not.toHaveBeenCalled();
  });

  it('waits for focus on Android', () => {
    setPlatform('android');
    unsubscribe = onForeground(listener);

    emitStates('background', 'active');
    expect(listener).not.toHaveBeenCalled();
    emitNativeEvent('appState:focus');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores an Android dialog closing', () => {
    setPlatform('android');
    unsubscribe = onForeground(listener);
    emitNativeEvent('appState:focus');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onReconnect', () => {
  const emitConnections = (...states) =>
    states.forEach(isConnected =>
      emitNativeEvent('netInfo.networkStatusDidChange', {isConnected}),
    );

  beforeEach(async () => {
    unsubscribe = onReconnect(listener);
    await flushPromises();
  });

  it.each([
    [[true, true], 0],
    [[null, true], 0],
    [[false, true, true], 1],
    [[false, null, true], 1],
  ])('for the states %j emits %i times', (states, expectedCount) => {
    emitConnections(...states);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('sends no reachability request', () => {
    emitConnections(false, true);

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('clipboard', () => {
  const {getString, hasString, hasWebURL} = nativeModules.RNCClipboard;

  it.each([
    ['ios', hasWebURL],
    ['android', hasString],
  ])(
    'detects a possible link on %s without reading',
    async (platform, detect) => {
      setPlatform(platform);
      detect.mockResolvedValueOnce(true);

      expect(await clipboard.mayContainLink()).toBe(true);
      expect(getString).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['https://shop.example', 'https://shop.example'],
    ['', ''],
    ['null', ''],
  ])('reads the native value %p as %p', async (value, expected) => {
    getString.mockResolvedValueOnce(value);

    expect(await clipboard.readText()).toBe(expected);
  });
});

describe('getDecimalMark', () => {
  it.each([',', '.'])('follows the iOS number format %p', decimalSeparator => {
    Settings.set({decimalSeparator});

    expect(getDecimalMark()).toBe(decimalSeparator);
  });

  it.each([
    ['1,5', ','],
    ['1.5', '.'],
    ['١٫٥', '.'],
  ])('reads the Android format %p as %p', (formatted, expected) => {
    setPlatform('android');
    jest
      .spyOn(Number.prototype, 'toLocaleString')
      .mockReturnValueOnce(formatted);

    expect(getDecimalMark()).toBe(expected);
  });
});
