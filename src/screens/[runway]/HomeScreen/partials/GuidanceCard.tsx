import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import type {ButtonAction} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {Panel} from '@components/atoms/Panel';
import {Touchable} from '@components/atoms/Touchable';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';

interface GuidanceCardProps extends PropsWithChildren {
  eyebrow: string;
  title: string;
  message: string;
  icon: IconDefinition;
  onPress(): void;
  cornerAction: ButtonAction;
}

/** The top line holds two texts side by side, so it scales less than the rest. */
const TOP_LINE_MAX_SCALE = 1.2;

export const GuidanceCard = ({
  eyebrow,
  title,
  message,
  icon,
  onPress,
  cornerAction,
  children,
}: GuidanceCardProps) => {
  const styles = useStyles();
  return (
    <Panel tone="accent" style={styles.card}>
      <Touchable
        testID="next-step"
        onPress={() => onPress()}
        style={styles.main}>
        <AppText
          variant="small"
          color="onAccent"
          maxFontSizeMultiplier={TOP_LINE_MAX_SCALE}
          style={styles.eyebrow}>
          {eyebrow}
        </AppText>
        <View style={styles.body}>
          <View style={styles.texts}>
            <AppText variant="heading" color="onAccent">
              {title}
            </AppText>
            <AppText variant="caption" color="onAccent">
              {message}
            </AppText>
          </View>
          <View style={styles.iconCircle}>
            <Icon icon={icon} color="accent" size={16} />
          </View>
        </View>
      </Touchable>
      <Touchable onPress={() => cornerAction.onPress()} style={styles.corner}>
        <AppText
          variant="label"
          color="onAccent"
          maxFontSizeMultiplier={TOP_LINE_MAX_SCALE}>
          {cornerAction.label}
        </AppText>
      </Touchable>
      {children}
    </Panel>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {padding: 0},
  main: {gap: SPACING.xs, padding: SPACING.lg},
  eyebrow: {letterSpacing: 0.8, textTransform: 'uppercase'},
  body: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md},
  texts: {flex: 1, gap: 2, minHeight: 52},
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
  corner: {
    position: 'absolute',
    top: 1,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
