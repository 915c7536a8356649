import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {readPhotoCode} from '@actions/receipts/readPhotoCode';
import {
  ScanRefusedError,
  type DuplicateOptions,
} from '@actions/receipts/refusals';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useColors} from '@hooks/useColors';
import {useRuntime} from '@hooks/useRuntime';
import {describeError} from '@utils/describeError';

interface ReadCodeRowProps {
  receiptId: string;
  imagePath: string;
}

const text = strings.scan;

/** A photo can show anything, so it is uploaded only on this tap. */
export const ReadCodeRow = ({receiptId, imagePath}: ReadCodeRowProps) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const colors = useColors();
  const today = useAppStore(state => state.today);
  const {runAction, isRunning} = useAction();
  const [error, setError] = useState<unknown>(null);

  const readCode = (options?: DuplicateOptions) => {
    setError(null);
    runAction(
      () => readPhotoCode(runtime, receiptId, imagePath, options),
      setError,
    );
  };
  const getRecoveryAction = ({reason, existingId}: ScanRefusedError) =>
    reason === 'duplicate' && existingId
      ? {
          label: text.openExisting,
          onPress: () =>
            navigation.push('ReceiptDetail', {receiptId: existingId}),
        }
      : {
          label: text.differentPurchase,
          onPress: () => readCode({isDifferentPurchase: true}),
        };

  return (
    <>
      <RowGroup>
        <ListRow
          icon={faQrcode}
          tint="blue"
          title={text.photoCode.title}
          subtitle={text.photoCode.privacy}
          trailing={
            isRunning ? (
              <ActivityIndicator
                aria-label={strings.common.loading}
                color={colors.textMuted}
              />
            ) : undefined
          }
          onPress={() => readCode()}
        />
      </RowGroup>
      {error !== null && (
        <Notice
          tone="error"
          message={describeError(error, today)}
          action={
            error instanceof ScanRefusedError
              ? getRecoveryAction(error)
              : undefined
          }
        />
      )}
    </>
  );
};
