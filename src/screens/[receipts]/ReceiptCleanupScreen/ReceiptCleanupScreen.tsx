import {faBroom} from '@fortawesome/free-solid-svg-icons/faBroom';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useState} from 'react';
import {cleanUpReceipts, setAutoDeleteMonths} from '@actions/receipts/cleanup';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {FieldFrame} from '@components/molecules/FieldFrame';
import {FigureCard} from '@components/molecules/FigureCard';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {ConfirmSheet} from '@components/organisms/ConfirmSheet';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {queryCleanupCounts, type CleanupCounts} from '@db/queries/receiptFiles';
import {getOldestKeptDay} from '@domain/receipts/cleanup';
import {useAction} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';

const text = strings.receipts.cleanup;
const AGE_OPTIONS = [null, 3, 6, 12, 24, 60].map(value => ({
  value,
  label: value === null ? text.never : text.formatAge(value),
}));

const describeCleanup = ({fileCount, linkCount}: CleanupCounts) =>
  fileCount + linkCount > 0
    ? text.deleted(fileCount, linkCount)
    : text.nothingDeleted;

export const ReceiptCleanupScreen = () => {
  const runtime = useRuntime();
  const {runAction, isRunning} = useAction();
  const today = useAppStore(state => state.today);
  const monthCount = useAppStore(
    ({settings}) => settings.receiptAutoDeleteMonths,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [proposal, setProposal] = useState({
    monthCount: 0,
    fileCount: 0,
    linkCount: 0,
  });

  const selectAge = (selectedCount: number | null) =>
    runAction(async () => {
      if (selectedCount === null) {
        await setAutoDeleteMonths(runtime, null);
      } else if (selectedCount !== monthCount) {
        const counts = await queryCleanupCounts(
          runtime.database,
          getOldestKeptDay(today, selectedCount),
        );
        setProposal({...counts, monthCount: selectedCount});
        setIsConfirming(true);
      }
    });
  const confirmProposal = () => {
    setIsConfirming(false);
    runAction(async () => {
      const counts = await setAutoDeleteMonths(runtime, proposal.monthCount);
      return {
        message: text.statusOn,
        detail: counts ? describeCleanup(counts) : text.deferred,
      };
    });
  };
  const runCleanup = () =>
    runAction(async () => ({
      message: text.done,
      detail: describeCleanup(await cleanUpReceipts(runtime)),
    }));

  return (
    <Page
      title={text.title}
      subtitle={text.subtitle}
      footer={
        monthCount !== null && (
          <Button
            icon={faBroom}
            label={text.runNow}
            isBusy={isRunning}
            onPress={runCleanup}
          />
        )
      }>
      <PageScroll>
        <FigureCard
          label={monthCount === null ? text.statusOff : text.statusOn}>
          <AppText variant="title" color="accent">
            {monthCount === null ? text.offTitle : text.onTitle(monthCount)}
          </AppText>
        </FigureCard>
        <FieldFrame label={text.age}>
          <ChipGroup
            label={text.age}
            options={AGE_OPTIONS}
            value={monthCount}
            onChange={selectAge}
          />
        </FieldFrame>
        <RowGroup>
          <ListRow
            icon={faTrashCan}
            tint="orange"
            title={text.goesTitle}
            subtitle={text.goes}
          />
          <ListRow
            icon={faTag}
            tint="green"
            title={text.staysTitle}
            subtitle={text.stays}
          />
          <ListRow
            icon={faShieldHalved}
            title={text.skippedTitle}
            subtitle={text.skipped}
          />
        </RowGroup>
      </PageScroll>
      <ConfirmSheet
        title={text.confirmTitle(proposal.monthCount)}
        message={
          proposal.fileCount + proposal.linkCount > 0
            ? text.willDelete(proposal.fileCount, proposal.linkCount)
            : text.nothingYet
        }
        confirmLabel={text.confirm}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmProposal}
      />
    </Page>
  );
};
