import type {Preferences} from '@interfaces/preferences';

/** Returns undefined if the value is missing or is not valid JSON. */
export const readStoredJson = async (
  preferences: Preferences,
  key: string,
): Promise<unknown> => {
  const text = await preferences.getItem(key);
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
};

export const writeStoredJson = (
  preferences: Preferences,
  key: string,
  value: unknown,
): Promise<void> => preferences.setItem(key, JSON.stringify(value));

/** Never rejects, so that an unreadable store cannot block access to the ledger. */
export const readStoredJsonAtStartup = (
  preferences: Preferences,
  key: string,
): Promise<unknown> => readStoredJson(preferences, key).catch(() => undefined);
