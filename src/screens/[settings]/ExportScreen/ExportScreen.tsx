import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faBook} from '@fortawesome/free-solid-svg-icons/faBook';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {exportJournal} from '@actions/export/exportJournal';
import {exportLedgerCsv} from '@actions/export/exportLedgerCsv';
import {
  exportPricesCsv,
  exportReceiptsCsv,
} from '@actions/export/exportReceiptCsv';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {TaskProgress} from '@components/molecules/TaskProgress';
import {Sheet} from '@components/organisms/Sheet';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useProgress} from '@hooks/useProgress';
import {useRuntime} from '@hooks/useRuntime';
import type {RootScreenProps} from '@interfaces/routes';

const {dataExport} = strings;

const FORMATS = {
  ledger: {
    icon: faClockRotateLeft,
    tint: 'green',
    mimeType: 'text/csv',
    writeFile: exportLedgerCsv,
  },
  receipts: {
    icon: faReceipt,
    tint: 'blue',
    mimeType: 'text/csv',
    writeFile: exportReceiptsCsv,
  },
  prices: {
    icon: faTags,
    tint: 'orange',
    mimeType: 'text/csv',
    writeFile: exportPricesCsv,
  },
  journal: {
    icon: faBook,
    tint: 'violet',
    mimeType: 'application/octet-stream',
    writeFile: exportJournal,
  },
} as const;

type ExportFormat = keyof typeof FORMATS;

export const ExportScreen = ({navigation}: RootScreenProps<'Export'>) => {
  const runtime = useRuntime();
  const {runAction, isRunning} = useAction();
  const {percent, runWithProgress, cancelTask} = useProgress();

  const startExport = (format: ExportFormat) =>
    runAction(async () => {
      const {writeFile, mimeType} = FORMATS[format];
      const path = await runWithProgress(onProgress =>
        writeFile(runtime, onProgress),
      );
      const isShared =
        path && (await runtime.services.sharing.shareFiles([path], mimeType));
      return isShared
        ? {message: dataExport.exported, detail: path.split('/').at(-1)}
        : undefined;
    });
  const renderRow = (format: ExportFormat) => (
    <ListRow
      {...dataExport.formats[format]}
      icon={FORMATS[format].icon}
      tint={FORMATS[format].tint}
      trailing={<Icon icon={faArrowUpFromBracket} color="link" size={16} />}
      onPress={() => startExport(format)}
    />
  );

  return (
    <Page title={dataExport.title} subtitle={dataExport.subtitle}>
      <PageScroll>
        <SectionTitle title={dataExport.spreadsheetSection} />
        <RowGroup>
          {renderRow('ledger')}
          {renderRow('receipts')}
          {renderRow('prices')}
        </RowGroup>
        <SectionTitle title={dataExport.journalSection} />
        <RowGroup>{renderRow('journal')}</RowGroup>
        <Notice
          message={dataExport.notBackup}
          action={{
            label: dataExport.openBackup,
            onPress: () => navigation.replace('Backup'),
          }}
        />
      </PageScroll>
      <Sheet
        title={dataExport.progressTitle}
        isOpen={isRunning}
        onClose={cancelTask}>
        <TaskProgress
          label={dataExport.progressTitle}
          percent={percent}
          onCancel={cancelTask}
        />
      </Sheet>
    </Page>
  );
};
