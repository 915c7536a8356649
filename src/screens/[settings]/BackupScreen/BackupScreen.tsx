import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {shareBackup} from '@actions/backup/createBackup';
import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {TaskProgress} from '@components/molecules/TaskProgress';
import {RestoreButton} from '@components/organisms/RestoreButton';
import {Sheet} from '@components/organisms/Sheet';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useProgress} from '@hooks/useProgress';
import {useRuntime} from '@hooks/useRuntime';
import {LastBackupCard} from './partials/LastBackupCard';

const {backup} = strings;

export const BackupScreen = () => {
  const runtime = useRuntime();
  const {runAction, isRunning} = useAction();
  const {percent, runWithProgress, cancelTask} = useProgress();
  const startBackup = () =>
    runAction(async () => {
      const isShared = await runWithProgress(onProgress =>
        shareBackup(runtime, runtime.services.sharing, onProgress),
      );
      return isShared
        ? {message: backup.created, detail: backup.createdDetail}
        : undefined;
    });
  return (
    <Page
      title={backup.title}
      subtitle={backup.subtitle}
      footer={
        <>
          <Button
            label={backup.create}
            icon={faArrowUpFromBracket}
            onPress={startBackup}
          />
          <RestoreButton />
        </>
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
      </PageScroll>
      <Sheet title={backup.creating} isOpen={isRunning} onClose={cancelTask}>
        <TaskProgress
          label={backup.creating}
          percent={percent}
          onCancel={cancelTask}
        />
      </Sheet>
    </Page>
  );
};
