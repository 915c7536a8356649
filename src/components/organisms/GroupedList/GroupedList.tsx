import type {ReactElement, ReactNode} from 'react';
import {SectionList, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@components/atoms/AppText';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {useContentPadding} from '@hooks/useContentPadding';

export interface ListSection<Item> {
  key: string;
  title?: string;
  /** Shown at the end of the title line. */
  trailing?: ReactNode;
  data: readonly Item[];
}

interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Scrolls with the list. Put the loading and empty states here. */
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?(): void;
}

/** A virtualised page body in which each section looks like a `RowGroup`. */
export const GroupedList = <Item,>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  onEndReached,
}: GroupedListProps<Item>) => {
  const styles = useStyles();
  return (
    <SectionList<Item, ListSection<Item>>
      testID="page-body"
      sections={sections}
      keyExtractor={getKey}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      // Section headers and footers count as items too.
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={5}
      onEndReached={onEndReached}
      // One screen ahead. The default waits until the last 2 points.
      onEndReachedThreshold={1}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      renderSectionHeader={({section}) => (
        <View style={styles.sectionHeader}>
          {section.title ? (
            <AppText
              role="heading"
              variant="label"
              color="textMuted"
              style={styles.sectionTitle}>
              {section.title}
            </AppText>
          ) : null}
          {section.trailing}
        </View>
      )}
      renderItem={({item, index, section}) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === section.data.length - 1 && styles.lastCell,
          ]}>
          {index > 0 && <Divider bold />}
          {renderRow(item)}
        </View>
      )}
    />
  );
};

// Cells are outlined, because a shadow cannot span separately rendered rows.
const useStyles = createStylesHook(colors => ({
  header: {gap: SPACING.md},
  footer: {gap: SPACING.md, paddingTop: SPACING.md},
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  sectionTitle: {flex: 1, paddingVertical: 6},
  cell: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  firstCell: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
