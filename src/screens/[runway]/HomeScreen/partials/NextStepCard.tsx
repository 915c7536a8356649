import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {dismissPathEnd, postponeStep, resumeStep} from '@actions/path';
import {strings} from '@constants/languages';
import {
  findNextStep,
  getActionableStep,
  isStepDone,
  type StepStatus,
} from '@domain/habit/path';
import {PATH_STEPS} from '@domain/habit/pathSteps';
import {useAction} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {usePathNavigation} from '@hooks/usePathNavigation';
import {usePathSteps} from '@hooks/usePathSteps';
import {useRuntime} from '@hooks/useRuntime';
import {GuidanceCard} from './GuidanceCard';
import {NoRunwayNote} from './NoRunwayNote';

const text = strings.path;

const StepCard = ({step}: {step: StepStatus}) => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {openStep} = usePathNavigation();
  const lacksHistory = useAppStore(
    ({runway}) => runway.estimate === null && runway.startDay !== null,
  );
  const {title, reason} = text.steps[step.key];
  const handlePostpone = () =>
    runAction(async () => {
      await postponeStep(runtime, step.key);
      return {
        message: text.postponed,
        detail: text.postponedDetail,
        undo: () => resumeStep(runtime, step.key),
      };
    });
  return (
    <GuidanceCard
      eyebrow={text.nextStep(step.number, PATH_STEPS.length)}
      title={title}
      message={step.lock ? text.locks[step.lock].condition : reason}
      icon={step.lock ? faLockOpen : faArrowRight}
      onPress={() => openStep(getActionableStep(step))}
      cornerAction={{label: text.postpone, onPress: handlePostpone}}>
      {lacksHistory && <NoRunwayNote />}
    </GuidanceCard>
  );
};

const PathEndCard = ({doneCount}: {doneCount: number}) => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {runAction} = useAction();
  const postponedCount = PATH_STEPS.length - doneCount;
  return (
    <GuidanceCard
      eyebrow={text.endEyebrow(doneCount, PATH_STEPS.length)}
      title={postponedCount > 0 ? text.caughtUpTitle : text.completeTitle}
      message={
        postponedCount > 0
          ? text.caughtUpMessage(postponedCount)
          : text.completeMessage
      }
      icon={faCheck}
      onPress={() => navigation.popTo('Menu', {screen: 'Path'})}
      cornerAction={{
        label: text.hideEnd,
        onPress: () => runAction(() => dismissPathEnd(runtime)),
      }}
    />
  );
};

export const NextStepCard = () => {
  const steps = usePathSteps().data;
  const isEndDismissed = useAppStore(
    state => state.pathProgress.isEndDismissed,
  );
  if (!steps) {
    return null;
  }
  const nextStep = findNextStep(steps);
  if (nextStep) {
    return <StepCard step={nextStep} />;
  }
  return isEndDismissed ? null : (
    <PathEndCard doneCount={steps.filter(isStepDone).length} />
  );
};
