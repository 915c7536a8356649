import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  PageHeader,
  type PageHeaderProps,
} from '@components/molecules/PageHeader';
import {SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';

export interface PageProps extends PageHeaderProps, PropsWithChildren {
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen's frame. Its body is usually a `PageScroll` or a `GroupedList`. */
export const Page = ({children, footer, ...headerProps}: PageProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {paddingTop: insets.top}]}>
      <PageHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(insets.bottom, SPACING.lg)},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(colors => ({
  page: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}));
