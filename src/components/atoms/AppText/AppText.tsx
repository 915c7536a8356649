import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '@constants/colors/colors';
import {
  MAX_HEADLINE_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@constants/theme/typography';
import {useColors} from '@hooks/useColors';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, for figures that align or tick. */
  isTabular?: boolean;
}

const LARGE_FONT_SIZE = 20;

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useColors();
  const isLarge = TEXT_STYLES[variant].fontSize > LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_HEADLINE_SCALE : 2}
      style={[
        styles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
