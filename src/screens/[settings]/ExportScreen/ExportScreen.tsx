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
import {
  ProgressSheet,
  useProgressSheet,
} from '@components/organisms/ProgressSheet';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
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
  const {runAction} = useAction();
  const {runInSheet, sheetProps} = useProgressSheet();

  const startExport = (format: ExportFormat) =>
    runAction(async () => {
      const {writeFile, mimeType} = FORMATS[format];
      const path = await runInSheet(onProgress =>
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
      <ProgressSheet title={dataExport.progressTitle} {...sheetProps} />
    </Page>
  );
};
