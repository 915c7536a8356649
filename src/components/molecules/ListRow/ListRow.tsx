import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Touchable, type TouchableProps} from '@components/atoms/Touchable';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {SPACING} from '@constants/theme/metrics';

export interface ListRowProps
  extends Partial<TintedIcon>, Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  subtitle?: ReactNode;
  /** Shown after the title. */
  badge?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?(): void;
}

export const ListRow = ({
  icon,
  tint = 'violet',
  title,
  subtitle,
  badge,
  onPress,
  trailing = onPress && (
    <Icon icon={faChevronRight} color="textMuted" size={14} />
  ),
  style,
  ...touchableProps
}: ListRowProps) => {
  const content = (
    <>
      {icon && <IconTile icon={icon} tint={tint} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="strong" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          {subtitle ? (
            <AppText variant="caption" color="textMuted" numberOfLines={4}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} testID={touchableProps.testID}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  // A very long amount wraps under the texts instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 88},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: {flexShrink: 1},
  trailing: {alignItems: 'flex-end', maxWidth: '100%'},
});
