import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {useIsFocused} from '@react-navigation/native';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@components/atoms/AppText';
import {BrandMark} from '@components/atoms/BrandMark';
import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {RestoreButton} from '@components/organisms/RestoreButton';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import type {StepProps} from '../steps';
import {RunwayIllustration} from './RunwayIllustration';

const text = strings.onboarding;

export const WelcomeStep = ({navigation}: StepProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBarFill, {height: insets.top}]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <View style={styles.brand}>
            <BrandMark />
            <AppText variant="figure" color="onBrand">
              {strings.common.appName}
            </AppText>
          </View>
          <RunwayIllustration />
          <AppText role="heading" variant="display" color="onBrand">
            {text.headline}
          </AppText>
        </View>
        <View style={styles.promises}>
          <ListRow
            icon={faHourglassHalf}
            tint="green"
            {...text.promises.runway}
          />
          <ListRow icon={faMugHot} tint="orange" {...text.promises.effort} />
          <ListRow icon={faLock} tint="violet" {...text.promises.privacy} />
        </View>
      </ScrollView>
      <View
        style={[
          styles.footer,
          {paddingBottom: Math.max(insets.bottom, SPACING.lg)},
        ]}>
        <Button
          label={text.start}
          onPress={() => navigation.navigate('currency')}
        />
        <RestoreButton />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBarFill: {backgroundColor: colors.brand},
  content: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    gap: SPACING.xl,
    padding: SPACING.xl,
    paddingBottom: SPACING.xxl,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    backgroundColor: colors.brand,
  },
  brand: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  promises: {paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md},
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}));
