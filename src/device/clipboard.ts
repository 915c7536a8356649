import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import type {ClipboardReader} from '@interfaces/clipboard';

// The Android module stringifies the missing text of an image or a file.
const ANDROID_NON_TEXT_VALUE = 'null';

export const clipboard: ClipboardReader = {
  readRequiresPrompt: Platform.OS === 'ios',
  // `hasWebURL` returns undefined on Android.
  mayContainLink: () => Clipboard.hasWebURL() ?? Clipboard.hasString(),
  readText: async () => {
    const text = await Clipboard.getString();
    return text === ANDROID_NON_TEXT_VALUE ? '' : text;
  },
};
