import {Platform, Settings} from 'react-native';
import type {DecimalMark} from '@domain/money/parseAmount';

// AppDelegate.swift registers this key. Unlike `Intl`, its value follows the
// Number Format setting, as the keypad does.
const DECIMAL_SEPARATOR_KEY = 'decimalSeparator';

export const getDecimalMark = (): DecimalMark => {
  const usesComma =
    Platform.OS === 'ios'
      ? Settings.get(DECIMAL_SEPARATOR_KEY) === ','
      : (1.5).toLocaleString().includes(',');
  return usesComma ? ',' : '.';
};
