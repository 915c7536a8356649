import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type {FilePicker} from '@interfaces/files';
import {cacheIncomingFile} from './incomingFiles';

const PICKER_TYPES = {pdf: types.pdf, any: types.allFiles};

export const pickDocument: FilePicker['pickDocument'] = async type => {
  try {
    const [{uri, name}] = await pick({type: PICKER_TYPES[type]});
    return {uri: await cacheIncomingFile(uri), name: name ?? 'document'};
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};
