import {strings} from '@constants/languages';
import {ValidationError} from '@domain/ValidationError';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';

/** Returns a function that opens the share sheet for a receipt's file. */
export const useShareFile = () => {
  const {files, sharing} = useRuntime().services;
  const {runAction} = useAction();
  return (path: string, mimeType: string) =>
    runAction(async () => {
      if ((await files.getSize(path)) === null) {
        throw new ValidationError(strings.receipts.detail.missingFile);
      }
      await sharing.shareFiles([path], mimeType);
    });
};
