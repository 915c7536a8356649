import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {FilePicker} from '@interfaces/files';

const PICKER_TYPES = {pdf: types.pdf, any: types.allFiles};
// Each copy gets its own directory, so the name need not be unique.
const LOCAL_FILE_NAME = 'document';

// The system revokes the picked URI after a while; the copy stays readable.
const copyToCache = async (uri: string) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  return copy.localUri;
};

export const pickDocument: FilePicker['pickDocument'] = async type => {
  try {
    const [{uri, name}] = await pick({type: PICKER_TYPES[type]});
    return {uri: await copyToCache(uri), name: name ?? LOCAL_FILE_NAME};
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
