import {flushPromises} from './nativeModules';
import {act, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry, NativeModules} from 'react-native';
import {openLegacyDatabase} from '../../support/legacySqlite';
import {addTestAccount, createTestRuntime} from '../../support/testRuntime';

// The driver starts one queued statement per event loop turn.
const IDLE_TURN_COUNT = 10;

export const httpAdapter = jest.fn(() => Promise.reject(new Error('offline')));
// The backend client copies these defaults when index.js creates it.
axios.defaults.adapter = httpAdapter;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [, getRoot] = registerComponent.mock.lastCall;
const Root = getRoot();

/** Renders updates until the app has stopped using the database. */
export const waitUntilIdle = async () => {
  const batchSpy = jest.spyOn(
    NativeModules.SQLite,
    'backgroundExecuteSqlBatch',
  );
  let idleTurnCount = 0;
  while (idleTurnCount < IDLE_TURN_COUNT) {
    batchSpy.mockClear();
    await act(flushPromises);
    idleTurnCount = batchSpy.mock.calls.length === 0 ? idleTurnCount + 1 : 0;
  }
};

/** Mounts the component that index.js registers, with the device services. */
export const launchApp = async () => {
  render(<Root />);
  await waitUntilIdle();
};

export const countMounted = component =>
  screen.UNSAFE_queryAllByType(component).length;

/** Replaces the device's database with one that holds an account. */
export const seedOnboardedDatabase = async () =>
  addTestAccount(
    await createTestRuntime({
      now: Date.now(),
      openDatabase: openLegacyDatabase,
    }),
    {date: '2026-01-01'},
  );
