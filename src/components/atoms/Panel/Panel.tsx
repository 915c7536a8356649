import {View, type ViewProps} from 'react-native';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {Touchable} from '../Touchable';

interface PanelProps extends ViewProps {
  tone?: 'surface' | 'brand' | 'accent';
  onPress?(): void;
}

/** The rounded card: white, navy or lime. */
export const Panel = ({
  tone = 'surface',
  onPress,
  style,
  ...viewProps
}: PanelProps) => {
  const styles = useStyles();
  const panelStyle = [styles.panel, styles[tone], style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={panelStyle} {...viewProps} />
  ) : (
    <View style={panelStyle} {...viewProps} />
  );
};

const useStyles = createStylesHook(colors => ({
  panel: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  surface: {backgroundColor: colors.surface},
  brand: {backgroundColor: colors.brand},
  accent: {backgroundColor: colors.accent},
}));
