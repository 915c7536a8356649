import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Touchable, type TouchableProps} from '@components/atoms/Touchable';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {SPACING} from '@constants/theme/metrics';
import {useIsNarrow} from '@hooks/useIsNarrow';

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

const MIN_TEXTS_WIDTH = 92;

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
  const isNarrow = useIsNarrow();
  const {fontScale} = useWindowDimensions();
  const rowStyle = [styles.row, isNarrow && styles.narrowGap, style];
  const content = (
    <>
      {icon && <IconTile icon={icon} tint={tint} size={isNarrow ? 36 : 44} />}
      <View style={[styles.body, isNarrow && styles.narrowGap]}>
        <View
          style={[
            styles.texts,
            {flexBasis: MIN_TEXTS_WIDTH * Math.min(fontScale, 1.6)},
          ]}>
          <View style={styles.titleLine}>
            <AppText
              variant="strong"
              numberOfLines={Math.ceil(2 * fontScale)}
              style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          {subtitle ? (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={Math.ceil(4 * fontScale)}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyle} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} testID={touchableProps.testID}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  narrowGap: {columnGap: 10},
  // A very long amount wraps under the texts instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: {flexShrink: 1},
  trailing: {alignItems: 'flex-end', maxWidth: '100%'},
});
