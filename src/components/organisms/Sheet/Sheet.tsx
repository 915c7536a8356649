import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {createStylesHook, useColors} from '@hooks/useColors';
import {useCloseOnBlur} from './useCloseOnBlur';

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Fires once the sheet is gone. iOS cannot present another modal before that. */
  onHidden?(): void;
  /** A tall sheet whose content scrolls by itself. */
  hasList?: boolean;
}

const ANIMATION_DURATION_MS = 200;

export const Sheet = ({
  title,
  isOpen,
  onClose,
  onHidden,
  hasList,
  children,
}: SheetProps) => {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  // The library treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const bottomPadding = {
    paddingBottom: insets.bottom + (hasList ? 0 : SPACING.lg),
  };
  // `onModalHide` precedes the native dismissal, which Android does not report.
  const hiddenProps =
    Platform.OS === 'ios' ? {onDismiss: onHidden} : {onModalHide: onHidden};
  useCloseOnBlur(isOpen, onClose);
  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...hiddenProps}
      backdropColor={colors.scrim}
      backdropOpacity={0.6}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={[styles.modal, {paddingTop: insets.top + SPACING.xxl}]}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.sheet, hasList && styles.fill]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="figure"
            numberOfLines={3}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={faXmark}
            color="textMuted"
            label={strings.common.close}
            onPress={onClose}
          />
        </View>
        {hasList ? (
          <View style={[styles.content, styles.fill, bottomPadding]}>
            {children}
          </View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, bottomPadding]}>
            {children}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createStylesHook(colors => ({
  modal: {justifyContent: 'flex-end', margin: 0},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: {flex: 1, paddingVertical: SPACING.sm},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.xl},
  fill: {flex: 1},
}));
