import {test as baseTest, expect} from '@playwright/test';
import {createAppDriver} from './appDriver';

// Logged by libraries under react-native-web, whatever the app does.
const LIBRARY_MESSAGES = [
  /BackHandler/,
  /element\.ref/,
  /useNativeDriver/,
  /Reduced motion setting is enabled/,

  // The backend's replies for a receipt that it cannot resolve.
  /Failed to load resource.* (400|404|413|422|503) /,
];

export const test = baseTest.extend({
  /** Drives the app, and fails the test on any console error or warning. */
  app: async ({page}, provideFixture) => {
    const messages = [];
    page.on('pageerror', error => messages.push(error.stack));
    page.on('console', message => {
      const isErrorOrWarning = ['error', 'warning'].includes(message.type());
      if (
        isErrorOrWarning &&
        !LIBRARY_MESSAGES.some(pattern => pattern.test(message.text()))
      ) {
        messages.push(message.text());
      }
    });

    await provideFixture(createAppDriver(page));

    expect(messages).toEqual([]);
  },
});

export {expect};
