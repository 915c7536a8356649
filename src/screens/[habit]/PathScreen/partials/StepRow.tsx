import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {resumeStep} from '@actions/path';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {PATH_ICONS} from '@constants/icons/pathIcons';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import {
  getActionableStep,
  isStepDone,
  type StepStatus,
} from '@domain/habit/path';
import {useAction} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {usePathNavigation} from '@hooks/usePathNavigation';
import {useRuntime} from '@hooks/useRuntime';
import {formatDay} from '@utils/formatDate';

const text = strings.path;
const LOCK_ICON: TintedIcon = {icon: faLock, tint: 'grey'};

export const StepRow = ({
  step,
  isNext,
}: {
  step: StepStatus;
  isNext: boolean;
}) => {
  const runtime = useRuntime();
  const today = useAppStore(state => state.today);
  const {runAction} = useAction();
  const {openStep} = usePathNavigation();
  const {key, lock, doneUnaidedAt} = step;
  const rowProps = {
    ...(lock ? LOCK_ICON : PATH_ICONS[key]),
    testID: `path-step-${key}`,
    title: text.steps[key].title,
    subtitle: lock ? text.locks[lock].condition : text.steps[key].reason,
  };

  if (isStepDone(step)) {
    const isMastered = doneUnaidedAt !== null;
    return (
      <ListRow
        {...rowProps}
        subtitle={
          isMastered
            ? text.masteredDetail(formatDay(toDay(doneUnaidedAt), today))
            : text.assistedDetail
        }
        trailing={
          <Icon
            icon={faCircleCheck}
            color={isMastered ? 'green' : 'grey'}
            size={20}
          />
        }
      />
    );
  }
  if (step.isPostponed) {
    const handleResume = () =>
      runAction(async () => {
        await resumeStep(runtime, key);
        await resumeStep(runtime, getActionableStep(step));
        return {message: text.resumed, detail: rowProps.title};
      });
    return (
      <ListRow
        {...rowProps}
        tint="grey"
        subtitle={lock ? rowProps.subtitle : text.postponedState}
        trailing={
          <AppText variant="label" color="link">
            {text.resume}
          </AppText>
        }
        onPress={handleResume}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      badge={isNext && <Badge tone="accent" label={text.nextBadge} />}
      onPress={() => openStep(getActionableStep(step))}
    />
  );
};
