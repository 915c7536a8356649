import {useEffect, useRef, useState} from 'react';
import {createDraft, discardDraft} from '@actions/receipts/drafts';
import {attachPhoto} from '@actions/receipts/editReceipt';
import {strings} from '@constants/languages';
import {findReceiptLink} from '@domain/receipts/link';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';
import type {CameraHandle} from '@interfaces/nativeViews';
import type {RootStackParams} from '@interfaces/routes';

const OTHER_CODE_HINT_MS = 3000;

export const useScanner = ({
  isPhotoOnly,
  receiptId,
}: NonNullable<RootStackParams['Scanner']>) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction, isRunning} = useAction();
  const {filePicker} = runtime.services;
  const cameraRef = useRef<CameraHandle>(null);
  // The camera reports a code on every frame, faster than React renders.
  const hasScannedRef = useRef(false);
  const [hasOtherCode, setHasOtherCode] = useState(false);

  useEffect(() => {
    if (hasOtherCode) {
      const timer = setTimeout(
        () => setHasOtherCode(false),
        OTHER_CODE_HINT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [hasOtherCode]);

  const handleCode = (text: string) => {
    if (isPhotoOnly || isRunning || hasScannedRef.current) {
      return;
    }
    // Receipts often carry other codes too, such as a loyalty link.
    if (findReceiptLink(text).status === 'notReceipt') {
      setHasOtherCode(true);
      return;
    }
    hasScannedRef.current = true;
    navigation.replace('ReceiptPreview', {
      source: 'qr',
      text,
      isExternal: false,
    });
  };

  const storePhoto = (getUri: () => Promise<string | undefined>) =>
    runAction(async () => {
      const uri = await getUri();
      if (!uri) {
        return;
      }
      // The user can leave while a photo is taken and copied, hence the focus checks.
      if (receiptId) {
        await attachPhoto(runtime, receiptId, uri);
        if (navigation.isFocused()) {
          navigation.goBack();
        }
        return {message: strings.receipts.detail.photoSaved};
      }
      const draftId = await createDraft(runtime, {source: 'photo', uri});
      if (navigation.isFocused()) {
        navigation.replace('ReceiptEditor', {receiptId: draftId});
      } else {
        await discardDraft(runtime, draftId);
      }
    });

  return {
    cameraRef,
    hasOtherCode,
    isBusy: isRunning,
    handleCode,
    takePhoto: () => storePhoto(async () => cameraRef.current?.takePhoto()),
    importPicture: () =>
      storePhoto(async () => (await filePicker.pickImage())?.uri),
    importPdf: () =>
      runAction(async () => {
        const file = await filePicker.pickDocument('pdf');
        if (file) {
          navigation.replace('ReceiptPreview', {
            source: 'pdf',
            uri: file.uri,
            isExternal: false,
          });
        }
      }),
  };
};
