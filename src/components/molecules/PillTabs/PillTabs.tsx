import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';

interface PillTabsProps<Value> {
  tabs: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** The navy, rounded tab bar under a page header. */
export const PillTabs = <Value extends string>({
  tabs,
  value,
  onChange,
}: PillTabsProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(tab => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={styles.tab}>
          <View style={[styles.pill, tab.value === value && styles.activePill]}>
            <AppText
              variant="label"
              color={tab.value === value ? 'accent' : 'accentMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {tab.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  tab: {flex: 1, paddingVertical: SPACING.xs},
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  activePill: {backgroundColor: colors.brandHighlight},
}));
