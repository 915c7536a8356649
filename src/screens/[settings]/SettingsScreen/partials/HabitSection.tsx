import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faRotate} from '@fortawesome/free-solid-svg-icons/faRotate';
import {useCallback} from 'react';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {strings} from '@constants/languages';
import {CADENCES} from '@domain/settings/settings';
import {useAction} from '@hooks/useAction';
import {useChangeCadence} from '@hooks/useChangeCadence';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import {useSettings} from '../useSettings';
import {ChoiceRow} from './ChoiceRow';
import {ReminderHourRow} from './ReminderHourRow';

const text = strings.settings;
const STALE_DAY_COUNTS = [7, 14, 30, 45, 60, 90];

export const HabitSection = () => {
  const {services} = useRuntime();
  const {runAction} = useAction();
  const {settings, saveSettings} = useSettings();
  const changeCadence = useChangeCadence();
  // A return from the system's settings increments the revision, which reruns this.
  const {data: permission} = useLiveQuery(
    useCallback(() => services.notifier.getPermission(), [services]),
  );
  return (
    <>
      <SectionTitle title={text.sections.habit} />
      <RowGroup>
        <ChoiceRow
          icon={faFire}
          tint="orange"
          title={text.cadence}
          hint={text.cadenceHint}
          values={CADENCES}
          value={settings.cadence}
          describeValue={cadence => strings.onboarding.cadences[cadence]}
          onSelect={changeCadence}
        />
        <ChoiceRow
          icon={faRotate}
          tint="green"
          title={text.staleDays}
          values={STALE_DAY_COUNTS}
          value={settings.staleDays}
          describeValue={dayCount => ({title: text.staleAfter(dayCount)})}
          onSelect={staleDays => saveSettings({staleDays})}
        />
        <SwitchRow
          icon={faBell}
          title={text.reminders}
          subtitle={text.remindersHint}
          value={settings.areRemindersEnabled}
          onChange={areRemindersEnabled => saveSettings({areRemindersEnabled})}
        />
        {settings.areRemindersEnabled && <ReminderHourRow />}
      </RowGroup>
      {settings.areRemindersEnabled && permission === 'denied' && (
        <Notice
          tone="warning"
          message={text.notificationsDenied}
          action={{
            label: text.openSystemSettings,
            onPress: () => runAction(services.openSystemSettings),
          }}
        />
      )}
    </>
  );
};
