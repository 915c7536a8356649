import {ScanRefusedError} from '@actions/receipts/refusals';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import type {RootScreenProps, RootStackParams} from '@interfaces/routes';
import {DraftPage} from './partials/DraftPage';
import {ScanRefusal} from './partials/ScanRefusal';
import {useReceiptPreview} from './useReceiptPreview';

const text = strings.scan.preview;

const ReceiptPreview = ({
  params,
}: {
  params: RootStackParams['ReceiptPreview'];
}) => {
  const {state, isSaving, startScan, saveScan, cancelScan} =
    useReceiptPreview(params);
  if (state.step === 'failed') {
    return (
      <Page title={text.title}>
        <PageScroll>
          {state.error instanceof ScanRefusedError ? (
            <ScanRefusal
              error={state.error}
              input={params}
              onDifferentPurchase={() => startScan({isDifferentPurchase: true})}
            />
          ) : (
            <>
              <ErrorNotice error={state.error} />
              <Button label={strings.common.retry} onPress={startScan} />
            </>
          )}
        </PageScroll>
      </Page>
    );
  }
  const isConfirmed = state.step !== 'unconfirmed';
  const confirmLabel =
    params.source === 'pdf' ? text.confirmPdf : text.confirmLink;
  return (
    <DraftPage
      input={params}
      draft={'draft' in state ? state.draft : null}
      isConfirmed={isConfirmed}
      footer={
        <ButtonRow
          buttons={[
            {
              variant: 'secondary',
              label: strings.common.cancel,
              disabled: state.step === 'starting',
              onPress: cancelScan,
            },
            isConfirmed
              ? {label: text.save, isBusy: isSaving, onPress: saveScan}
              : {label: confirmLabel, onPress: startScan},
          ]}
        />
      }
    />
  );
};

// A link that arrives while this screen is open replaces its params.
export const ReceiptPreviewScreen = ({
  route: {params},
}: RootScreenProps<'ReceiptPreview'>) => (
  <ReceiptPreview
    key={'text' in params ? params.text : params.uri}
    params={params}
  />
);
