import {use, useRef} from 'react';
import type {View} from 'react-native';
import {strings} from '@constants/languages';
import {ToastContext} from '@context/ToastContext';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';

const CARD_PATH = 'cache/daysworth-receipts.png';

/** Shares the view behind `cardRef` as an image. */
export const useShareCard = () => {
  const {services} = useRuntime();
  const {runAction, isRunning} = useAction();
  const showToast = use(ToastContext);
  const cardRef = useRef<View>(null);
  const shareCard = () =>
    runAction(
      async () => {
        const imageUri = await services.captureView(cardRef.current!);
        // Android may capture into a directory that other apps cannot read.
        await services.files.importFile(imageUri, CARD_PATH);
        await services.sharing.shareFiles([CARD_PATH], 'image/png');
      },
      () =>
        showToast({message: strings.receiptStats.shareFailed, isError: true}),
    );
  return {cardRef, shareCard, isSharing: isRunning};
};
