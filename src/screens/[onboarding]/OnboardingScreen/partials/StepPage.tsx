import {View} from 'react-native';
import {Page, type PageProps} from '@components/templates/Page';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {FORM_STEPS, type FormStep} from '../steps';

interface StepPageProps extends Pick<PageProps, 'children' | 'footer'> {
  step: FormStep;
}

export const StepPage = ({step, ...pageProps}: StepPageProps) => {
  const styles = useStyles();
  const progress = (
    <View
      accessible
      role="img"
      aria-label={strings.onboarding.progress(
        FORM_STEPS.indexOf(step) + 1,
        FORM_STEPS.length,
      )}
      style={styles.dots}>
      {FORM_STEPS.map(name => (
        <View
          key={name}
          style={[styles.dot, name === step && styles.currentDot]}
        />
      ))}
    </View>
  );
  return (
    <Page
      {...strings.onboarding.steps[step]}
      trailing={progress}
      {...pageProps}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  dots: {flexDirection: 'row', gap: SPACING.xs},
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
  },
  currentDot: {width: 22, backgroundColor: colors.link},
}));
