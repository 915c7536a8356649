import {use} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from '@constants/colors/colors';
import {ColorsContext} from '@context/ColorsContext';

export const useColors = (): Colors => use(ColorsContext);

/** Returns a hook that gives the style sheet for the active colour scheme. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  const useStyles = () =>
    useColors() === DARK_COLORS ? darkStyles : lightStyles;
  return useStyles;
};
