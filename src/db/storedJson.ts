import type {Preferences} from '@interfaces/preferences';

/**
 * Returns undefined if the value is missing, unreadable or not valid JSON, so
 * that a damaged preference store never blocks access to the ledger.
 */
export const readStoredJson = async (
  preferences: Preferences,
  key: string,
): Promise<unknown> => {
  try {
    const text = await preferences.getItem(key);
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
