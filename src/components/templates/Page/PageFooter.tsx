import {useIsFocused} from '@react-navigation/native';
import {use, useEffect, useState} from 'react';
import {View, type ViewProps} from 'react-native';
import {SPACING} from '@constants/theme/metrics';
import {FooterHeightContext} from '@context/FooterHeightContext';
import {createStylesHook} from '@hooks/useColors';

/** Reports its height while its page is focused, so that a toast stays above it. */
export const PageFooter = ({style, children}: ViewProps) => {
  const styles = useStyles();
  const reportHeight = use(FooterHeightContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isFocused) {
      reportHeight(height);
      return () => reportHeight(0);
    }
  }, [height, isFocused, reportHeight]);
  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, style]}>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
