import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faBroom} from '@fortawesome/free-solid-svg-icons/faBroom';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLastBackupText} from '../useLastBackupText';

const text = strings.settings;

export const DataSection = () => {
  const navigation = useAppNavigation();
  const {receiptAutoDeleteMonths, isUsageSharingEnabled} = useAppStore(
    state => state.settings,
  );
  const lastBackupText = useLastBackupText();
  return (
    <>
      <SectionTitle title={text.sections.data} />
      <RowGroup>
        <ListRow
          icon={faBoxArchive}
          tint="green"
          title={text.backup}
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={faFileExport}
          tint="blue"
          title={strings.dataExport.title}
          subtitle={text.exportHint}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon={faBroom}
          tint="orange"
          title={text.autoDelete}
          subtitle={
            receiptAutoDeleteMonths === null
              ? text.off
              : text.autoDeleteAfter(receiptAutoDeleteMonths)
          }
          onPress={() => navigation.navigate('ReceiptCleanup')}
        />
        <ListRow
          icon={faChartSimple}
          title={text.usage.label}
          subtitle={isUsageSharingEnabled ? text.on : text.off}
          onPress={() => navigation.navigate('UsageData')}
        />
      </RowGroup>
    </>
  );
};
