import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import {useLineContext} from '@hooks/useLineContext';
import {describeLine} from '@utils/describeLine';
import {RunwayPreview} from '../RunwayPreview';
import {Sheet} from '../Sheet';
import {AdjustmentNotice} from './AdjustmentNotice';
import type {Reversal} from './useReversal';

const text = strings.history.reversal;

/** Confirms a reversal with its outcome, or says why it is refused. */
export const ReversalSheet = ({reversal}: {reversal: Reversal}) => {
  const context = useLineContext();
  const {preview, isOpen, isRunning, confirmReversal, closeSheet} = reversal;
  if (!preview) {
    return null;
  }
  const {line, runway, adjustments, error} = preview;
  const {formatAmount} = context;
  return (
    <Sheet
      title={
        error
          ? text.refusedTitle
          : text.title(describeLine(line, context).title)
      }
      isOpen={isOpen}
      onClose={closeSheet}>
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <>
          <AppText color="textMuted">
            {line.kind === 'balance'
              ? text.updateMessage
              : text.entryMessage(formatAmount(line, true))}
          </AppText>
          {line.namedAmount > 0 && (
            <Notice
              tone="warning"
              message={text.namedParts(
                formatAmount({...line, amount: line.namedAmount}),
              )}
            />
          )}
          {adjustments?.map(adjustment => (
            <AdjustmentNotice
              key={adjustment.accountId}
              adjustment={adjustment}
            />
          ))}
          <RunwayPreview runway={runway} />
          <Button
            label={text.confirm}
            variant="danger"
            isBusy={isRunning}
            disabled={!isOpen}
            onPress={() => confirmReversal(line)}
          />
        </>
      )}
      <Button label={text.cancel} variant="text" onPress={closeSheet} />
    </Sheet>
  );
};
