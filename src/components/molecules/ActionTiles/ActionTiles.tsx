import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {Panel} from '@components/atoms/Panel';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {SPACING} from '@constants/theme/metrics';
import {useIsNarrow} from '@hooks/useIsNarrow';

interface ActionTilesProps {
  actions: readonly (TintedIcon & {title: string; onPress(): void})[];
}

/** A row of equal cards, each an icon over its title. */
export const ActionTiles = ({actions}: ActionTilesProps) => {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {actions.map(({title, icon, tint, onPress}) => (
        <Panel
          key={title}
          onPress={onPress}
          style={[styles.tile, isNarrow && styles.narrowTile]}>
          <IconTile icon={icon} tint={tint} />
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        </Panel>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  // Wraps every title, so that none touches the edges of its tile.
  narrowTile: {paddingHorizontal: SPACING.md},
});
