import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook, useColors} from '@hooks/useColors';

interface ViewfinderProps extends PropsWithChildren {
  hint: string;
  hasFrame: boolean;
  isTorchOn: boolean;
  isDisabled: boolean;
  onToggleTorch(): void;
  onTakePhoto(): void;
}

const text = strings.scan;
/** Four rounded corners of a 100-unit square. */
const FRAME_PATH =
  'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';
const TORCH_SIZE = 52;

/** Draws the hint, frame and controls over the camera view in `children`. */
export const Viewfinder = ({
  hint,
  hasFrame,
  isTorchOn,
  isDisabled,
  onToggleTorch,
  onTakePhoto,
  children,
}: ViewfinderProps) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.viewfinder}>
      {children}
      <View style={styles.hint}>
        <AppText aria-live="polite" variant="label" color="onBrand" isCentered>
          {hint}
        </AppText>
      </View>
      <View aria-hidden style={styles.frame}>
        {hasFrame && (
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={FRAME_PATH}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        )}
      </View>
      <View style={styles.controls}>
        <Touchable
          aria-label={text.takePhoto}
          disabled={isDisabled}
          onPress={onTakePhoto}
          style={styles.shutterRing}>
          <View style={styles.shutter}>
            <Icon icon={faCamera} color="onAccent" size={20} />
          </View>
        </Touchable>
        <Touchable
          aria-label={isTorchOn ? text.torchOff : text.torchOn}
          disabled={isDisabled}
          onPress={onToggleTorch}
          style={[styles.torch, isTorchOn && styles.activeTorch]}>
          <Icon icon={faBolt} color={isTorchOn ? 'onAccent' : 'onBrand'} />
        </Touchable>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors => {
  const overlayColor = `${colors.scrim}B3`;
  const circle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  } as const;
  return {
    viewfinder: {
      flex: 1,
      alignItems: 'center',
      gap: SPACING.md,
      overflow: 'hidden',
      marginHorizontal: SPACING.lg,
      marginBottom: SPACING.md,
      marginTop: SPACING.xs,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: colors.brand,
    },
    hint: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.card,
      backgroundColor: overlayColor,
    },
    // Touches pass through to the camera's pinch zoom.
    frame: {flex: 1, width: '80%', pointerEvents: 'none'},
    // The padding balances the torch, so that the shutter is centred.
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xxl,
      paddingLeft: TORCH_SIZE + SPACING.xxl,
    },
    shutterRing: {
      ...circle,
      padding: SPACING.xs,
      borderWidth: 3,
      borderColor: colors.onBrand,
    },
    shutter: {
      ...circle,
      width: 56,
      height: 56,
      backgroundColor: colors.onBrand,
    },
    torch: {
      ...circle,
      width: TORCH_SIZE,
      height: TORCH_SIZE,
      backgroundColor: overlayColor,
    },
    activeTorch: {backgroundColor: colors.accent},
  };
});
