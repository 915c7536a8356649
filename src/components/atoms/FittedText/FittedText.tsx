import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {TEXT_STYLES} from '@constants/theme/typography';
import {AppText, type AppTextProps} from '../AppText';

/** The width of a bold tabular digit in Inter, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;

/** A one-line figure that shrinks to the width of its column instead of clipping. */
export const FittedText = ({
  children,
  variant = 'figure',
  style,
  ...textProps
}: AppTextProps & {children: string}) => {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const {fontSize, letterSpacing} = TEXT_STYLES[variant];
  const scale = Math.min(
    1,
    width / (children.length * fontSize * DIGIT_WIDTH_RATIO),
  );
  return (
    <AppText
      variant={variant}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      // A hidden screen reports a width of zero.
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
      style={[
        STRETCH_STYLE,
        {fontSize: fontSize * scale, letterSpacing: letterSpacing * scale},
        style,
      ]}
      {...textProps}>
      {children}
    </AppText>
  );
};

const STRETCH_STYLE = {alignSelf: 'stretch'} as const;
