import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faCalendarWeek} from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import {faSun} from '@fortawesome/free-solid-svg-icons/faSun';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {completeOnboarding} from '@actions/onboarding';
import {Button} from '@components/atoms/Button';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {Notice} from '@components/molecules/Notice';
import {OptionRow} from '@components/molecules/OptionRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {PageScroll} from '@components/templates/PageScroll';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {CADENCES, type Cadence} from '@domain/settings/settings';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';
import {useOnboardingForm} from '../steps';
import {StepPage} from './StepPage';

const text = strings.onboarding;

const CADENCE_ICONS: Record<Cadence, TintedIcon> = {
  day: {icon: faSun, tint: 'orange'},
  week: {icon: faCalendarWeek, tint: 'blue'},
  month: {icon: faCalendarDays, tint: 'violet'},
};

export const CadenceStep = () => {
  const runtime = useRuntime();
  const {runAction, isRunning} = useAction();
  const {control, handleSubmit} = useOnboardingForm();
  const {field} = useController({control, name: 'cadence'});
  const [saveError, setSaveError] = useState<unknown>(null);
  const submitForm = handleSubmit(onboarding =>
    runAction(() => completeOnboarding(runtime, onboarding), setSaveError),
  );
  return (
    <StepPage
      step="cadence"
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={text.finish} isBusy={isRunning} onPress={submitForm} />
        </>
      }>
      <PageScroll>
        <RowGroup>
          {CADENCES.map(cadence => (
            <OptionRow
              key={cadence}
              {...CADENCE_ICONS[cadence]}
              {...text.cadences[cadence]}
              isSelected={cadence === field.value}
              onPress={() => field.onChange(cadence)}
            />
          ))}
        </RowGroup>
        <Notice message={text.cadenceHint} />
      </PageScroll>
    </StepPage>
  );
};
