import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';

const APPEARANCES = {
  correct: {icon: TRANSACTION_ICONS.correction.icon, color: 'accent'},
  reverse: {icon: TRANSACTION_ICONS.reversal.icon, color: 'negative'},
} as const;

interface SwipeActionProps {
  type: keyof typeof APPEARANCES;
  /** While false, only the width is reserved, which keeps a closed row cheap. */
  isVisible: boolean;
  onPress(): void;
}

export const SwipeAction = ({type, isVisible, onPress}: SwipeActionProps) => {
  const styles = useStyles();
  const {icon, color} = APPEARANCES[type];
  if (!isVisible) {
    return <View style={styles.action} />;
  }
  return (
    <Touchable onPress={onPress} style={[styles.action, styles[type]]}>
      <Icon icon={icon} color={color} size={15} />
      <AppText variant="small" color={color} maxFontSizeMultiplier={1.3}>
        {strings.history[type]}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: 68,
    borderRadius: RADIUS.tile,
  },
  correct: {backgroundColor: colors.brand},
  reverse: {backgroundColor: colors.chip},
}));
