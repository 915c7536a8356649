import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {CurrencyList} from '@components/organisms/CurrencyList';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {useOnboardingForm, type StepProps} from '../steps';
import {StepPage} from './StepPage';

export const CurrencyStep = ({navigation}: StepProps) => {
  const {control, getValues, setValue} = useOnboardingForm();
  const homeCurrency = useWatch({control, name: 'homeCurrency'});
  const selectCurrency = (code: string) => {
    if (getValues('currency') === homeCurrency) {
      setValue('currency', code);
    }
    setValue('homeCurrency', code);
    navigation.navigate('account');
  };
  return (
    <StepPage
      step="currency"
      footer={
        <Button
          label={strings.onboarding.nextWithCurrency(homeCurrency)}
          onPress={() => selectCurrency(homeCurrency)}
        />
      }>
      <View style={styles.list}>
        <CurrencyList value={homeCurrency} onSelect={selectCurrency} />
      </View>
    </StepPage>
  );
};

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
