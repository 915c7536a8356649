import type {PropsWithChildren} from 'react';
import {AppText} from '@components/atoms/AppText';
import type {ButtonAction} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {Panel} from '@components/atoms/Panel';
import {Touchable} from '@components/atoms/Touchable';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';

interface IconGridCellProps extends TintedIcon, ButtonAction {
  /** Defining it makes the cell a radio button. */
  isSelected?: boolean;
  /** A narrower cell, whose label is for screen readers only. */
  isCompact?: boolean;
}

export const IconGrid = ({children}: PropsWithChildren) => (
  <Panel style={useStyles().grid}>{children}</Panel>
);

export const IconGridCell = ({
  icon,
  tint,
  label,
  isSelected,
  isCompact,
  onPress,
}: IconGridCellProps) => {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.cell,
        isCompact && styles.compactCell,
        isSelected && styles.selectedCell,
      ]}>
      <IconTile icon={icon} tint={tint} size={40} />
      {!isCompact && (
        <AppText
          variant="small"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          isCentered
          style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 6,
  },
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    width: '25%',
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.button,
    borderColor: 'transparent',
  },
  compactCell: {width: '20%'},
  selectedCell: {borderColor: colors.selection},
  // Keeps an eleven-letter word whole in a quarter of a 320-point screen.
  label: {alignSelf: 'stretch', letterSpacing: -0.2},
}));
