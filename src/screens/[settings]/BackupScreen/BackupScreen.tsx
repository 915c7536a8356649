import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {createBackup, shareBackup} from '@actions/backup/createBackup';
import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {
  ProgressSheet,
  useProgressSheet,
} from '@components/organisms/ProgressSheet';
import {RestoreButton} from '@components/organisms/RestoreButton';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';
import {LastBackupCard} from './partials/LastBackupCard';

const {backup} = strings;

export const BackupScreen = () => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {runInSheet, sheetProps} = useProgressSheet();
  const startBackup = () =>
    runAction(async () => {
      const path = await runInSheet(onProgress =>
        createBackup(runtime, onProgress),
      );
      const isShared =
        path && (await shareBackup(runtime, runtime.services.sharing, path));
      return isShared
        ? {message: backup.created, detail: backup.createdDetail}
        : undefined;
    });
  return (
    <Page
      title={backup.title}
      subtitle={backup.subtitle}
      footer={
        <Button
          label={backup.create}
          icon={faArrowUpFromBracket}
          onPress={startBackup}
        />
      }>
      <PageScroll>
        <LastBackupCard />
        <SectionTitle title={backup.contentsTitle} />
        <RowGroup>
          <ListRow icon={faWallet} tint="green" {...backup.contents.money} />
          <ListRow icon={faReceipt} tint="blue" {...backup.contents.receipts} />
          <ListRow icon={faSliders} tint="violet" {...backup.contents.habit} />
        </RowGroup>
        <Notice message={backup.privacyHint} />
        <RestoreButton />
      </PageScroll>
      <ProgressSheet title={backup.creating} {...sheetProps} />
    </Page>
  );
};
