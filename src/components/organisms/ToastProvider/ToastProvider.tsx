import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {TextLink} from '@components/atoms/TextLink';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {FooterHeightContext} from '@context/FooterHeightContext';
import {ToastContext, type Toast} from '@context/ToastContext';
import {createStylesHook} from '@hooks/useColors';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and its raised plus button. */
const MIN_BOTTOM_OFFSET = 116;

export const ToastProvider = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = Math.max(
    insets.bottom + MIN_BOTTOM_OFFSET,
    footerHeight + SPACING.sm,
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      `${toast.message} ${toast.detail ?? ''}`,
    );
    if (!toast.isError && !toast.isPersistent) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <FooterHeightContext value={setFooterHeight}>
        {children}
      </FooterHeightContext>
      {toast && (
        <View
          role={toast.isError ? 'alert' : 'status'}
          style={[styles.toast, toast.isError && styles.errorToast, {bottom}]}>
          <View style={styles.texts}>
            <AppText variant="strong" color="onBrand">
              {toast.message}
            </AppText>
            {toast.detail ? (
              <AppText variant="caption" color="onBrandMuted">
                {toast.detail}
              </AppText>
            ) : null}
          </View>
          {toast.action && (
            <TextLink
              label={toast.action.label}
              color="accent"
              onPress={() => {
                setToast(null);
                toast.action?.onPress();
              }}
            />
          )}
          <IconButton
            icon={faXmark}
            color="onBrandMuted"
            size={16}
            label={strings.common.dismiss}
            onPress={() => setToast(null)}
          />
        </View>
      )}
    </ToastContext>
  );
};

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.scrim}55`,
  },
  errorToast: {backgroundColor: colors.errorToast},
  texts: {flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.sm},
}));
