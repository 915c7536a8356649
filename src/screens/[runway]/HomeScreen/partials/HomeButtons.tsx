import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {Panel} from '@components/atoms/Panel';
import {SPACING} from '@constants/theme/metrics';
import {useQuickActions} from '@hooks/useQuickActions';

export const HomeButtons = () => {
  const {income, balance, scan} = useQuickActions();
  return (
    <View style={styles.row}>
      {[income, balance, scan].map(({title, icon, tint, onPress}) => (
        <Panel key={title} onPress={onPress} style={styles.button}>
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
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
