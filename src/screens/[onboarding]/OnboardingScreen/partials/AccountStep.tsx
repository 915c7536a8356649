import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {Button} from '@components/atoms/Button';
import {AmountField} from '@components/molecules/AmountField';
import {DateField} from '@components/molecules/DateField';
import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchField} from '@components/molecules/SwitchField';
import {NewAccountFields} from '@components/organisms/NewAccountFields';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {addDays} from '@domain/calendar/day';
import {useAppStore} from '@hooks/useAppStore';
import {useOnboardingForm, type StepProps} from '../steps';
import {StepPage} from './StepPage';

const text = strings.onboarding;

export const AccountStep = ({navigation}: StepProps) => {
  const {control, handleSubmit} = useOnboardingForm();
  const today = useAppStore(state => state.today);
  const [homeCurrency, currency, hasEarlierBalance] = useWatch({
    control,
    name: ['homeCurrency', 'currency', 'hasEarlierBalance'],
  });
  const openNextStep = handleSubmit(() => {
    Keyboard.dismiss();
    navigation.navigate('cadence');
  });
  return (
    <StepPage
      step="account"
      footer={<Button label={text.next} onPress={openNextStep} />}>
      <PageScroll>
        <NewAccountFields homeCurrency={homeCurrency} />
        <RowGroup>
          <SwitchField
            control={control}
            name="hasEarlierBalance"
            icon={faBolt}
            tint="green"
            title={text.shortcut}
            subtitle={text.shortcutHint}
          />
        </RowGroup>
        {hasEarlierBalance && (
          <>
            <DateField
              control={control}
              name="earlierDate"
              label={text.earlierDate}
              hint={text.earlierDateHint}
              maximumDay={addDays(today, -1)}
            />
            <AmountField
              control={control}
              name="earlierBalance"
              label={strings.balance.held}
              currency={currency}
              allowsNegative
              autoFocus
            />
            <AmountField
              control={control}
              name="income"
              label={text.incomeSince}
              hint={strings.balance.incomeHint}
              currency={currency}
            />
          </>
        )}
      </PageScroll>
    </StepPage>
  );
};
