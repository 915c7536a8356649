import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  PageHeader,
  type PageHeaderProps,
} from '@components/molecules/PageHeader';
import {SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {PageFooter} from './PageFooter';

export interface PageProps extends PageHeaderProps, PropsWithChildren {
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen's frame. Its body is usually a `PageScroll` or a `GroupedList`. */
export const Page = ({children, footer, ...headerProps}: PageProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer needs no inset above it.
      keyboardVerticalOffset={footer ? SPACING.lg - paddingBottom : 0}
      style={[styles.page, {paddingTop: insets.top}]}>
      <PageHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <PageFooter style={{paddingBottom}}>{footer}</PageFooter>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(colors => ({
  page: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
}));
