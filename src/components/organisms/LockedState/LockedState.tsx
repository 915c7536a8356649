import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import type {PropsWithChildren} from 'react';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {strings} from '@constants/languages';
import {UNLOCKING_STEPS, type LockKey} from '@domain/habit/pathSteps';
import {useAppStore} from '@hooks/useAppStore';
import {usePathNavigation} from '@hooks/usePathNavigation';

interface LockedStateProps extends PropsWithChildren {
  step: LockKey;
}

/** Says what unlocks a screen and why, and leads there. `children` are further buttons. */
export const LockedState = ({step, children}: LockedStateProps) => {
  const {openStep, openEarlierBalance} = usePathNavigation();
  const hasRunway = useAppStore(({runway}) => runway.estimate !== null);
  const {title, condition, reason, button} = strings.path.locks[step];
  const unlockingStep = UNLOCKING_STEPS[step];
  return (
    <EmptyState
      icon={faLock}
      tint="violet"
      title={title}
      message={`${condition} ${reason}`}
      action={{label: button, onPress: () => openStep(unlockingStep)}}>
      {unlockingStep === 'balance' && !hasRunway && (
        <Button
          variant="text"
          label={strings.path.addEarlierBalance}
          onPress={openEarlierBalance}
        />
      )}
      {children}
    </EmptyState>
  );
};
