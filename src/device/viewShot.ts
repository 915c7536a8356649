import {captureRef} from 'react-native-view-shot';
import type {Services} from '@interfaces/services';
import {toFileUri} from './fileUri';

export const captureView: Services['captureView'] = async view =>
  toFileUri(await captureRef(view, {format: 'png', result: 'tmpfile'}));
