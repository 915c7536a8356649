import {INPUT_HEIGHT, RADIUS, SPACING} from '@constants/theme/metrics';
import {FONTS} from '@constants/theme/typography';
import {createStylesHook} from '@hooks/useColors';

export const useTextBoxStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: INPUT_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.link,
    boxShadow: `inset 0 0 0 1px ${colors.link}`,
  },
  invalidBox: {
    borderColor: colors.negative,
    boxShadow: `inset 0 0 0 1px ${colors.negative}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
  },
  // A lighter weight tells a placeholder from a value.
  emptyInput: {fontFamily: FONTS.regular},
}));
