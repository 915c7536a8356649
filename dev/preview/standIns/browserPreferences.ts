import type {Preferences} from '@interfaces/preferences';

const KEY_PREFIX = 'preferences:';

export const browserPreferences: Preferences = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};

export const eraseBrowserPreferences = (): void =>
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
