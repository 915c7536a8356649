import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {createDraft, type ScanInput} from '@actions/receipts/drafts';
import {ScanRefusedError} from '@actions/receipts/refusals';
import {Button, type ButtonAction} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useRuntime} from '@hooks/useRuntime';

interface ScanRefusalProps {
  error: ScanRefusedError;
  input: ScanInput;
  onDifferentPurchase(): void;
}

const text = strings.scan;

export const ScanRefusal = ({
  error: {reason, existingId},
  input,
  onDifferentPurchase,
}: ScanRefusalProps) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction} = useAction();
  const keepPdf = () =>
    runAction(async () =>
      navigation.replace('ReceiptEditor', {
        receiptId: await createDraft(runtime, input),
      }),
    );

  const getIconAndAction = (): TintedIcon & {action?: ButtonAction} => {
    if (existingId) {
      const onPress = () =>
        navigation.push('ReceiptDetail', {receiptId: existingId});
      return {
        icon: faClone,
        tint: 'violet',
        action: {label: text.openExisting, onPress},
      };
    }
    if (input.source !== 'pdf') {
      const onPress = () => navigation.replace('Scanner', {isPhotoOnly: true});
      return {
        icon: faCamera,
        tint: 'blue',
        action: {label: text.saveAsPhoto, onPress},
      };
    }
    const canKeepPdf = reason !== 'malformed' && reason !== 'tooLarge';
    return {
      icon: faFilePdf,
      tint: 'orange',
      action: canKeepPdf ? {label: text.keepPdf, onPress: keepPdf} : undefined,
    };
  };

  return (
    <EmptyState {...text.refusals[reason]} {...getIconAndAction()}>
      {reason === 'similar' ? (
        <Button
          variant="secondary"
          label={text.differentPurchase}
          onPress={onDifferentPurchase}
        />
      ) : (
        <Button
          variant="secondary"
          label={text.scanAnother}
          onPress={() => navigation.replace('Scanner')}
        />
      )}
    </EmptyState>
  );
};
