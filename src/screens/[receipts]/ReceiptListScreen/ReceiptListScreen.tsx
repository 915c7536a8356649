import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {SplitRow} from '@components/atoms/SplitRow';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {SearchBox} from '@components/molecules/SearchBox';
import {GroupedList} from '@components/organisms/GroupedList';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {queryHasAnyReceipt} from '@db/queries/receiptList';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useReceiptPages} from '@hooks/useReceiptPages';
import {createReceiptSections} from './createReceiptSections';
import {ReceiptListRow} from './partials/ReceiptListRow';

const text = strings.receipts.list;
const SCOPE_OPTIONS = [
  {value: 'all', label: text.all},
  {value: 'warranties', label: text.warranties, icon: faShieldHalved},
] as const;

export const ReceiptListScreen = () => {
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<'all' | 'warranties'>('all');
  const hasAnyReceipt = useLiveQuery(queryHasAnyReceipt).data;
  const {query, searchText, setSearchText, loadNextPage} =
    useReceiptPages(scope);
  const sections = useMemo(
    () => createReceiptSections(query.data?.receipts ?? []),
    [query.data],
  );
  const openScanner = () => navigation.navigate('Scanner');
  if (hasAnyReceipt === false) {
    return (
      <PageScroll>
        <EmptyState
          icon={faQrcode}
          tint="blue"
          title={text.emptyTitle}
          message={text.empty}
          action={{label: text.scan, onPress: openScanner}}
        />
      </PageScroll>
    );
  }
  const noMatchState =
    searchText.trim() === ''
      ? {
          icon: faShieldHalved,
          title: text.noWarrantyTitle,
          message: text.noWarranty,
        }
      : {
          icon: faMagnifyingGlass,
          title: text.noMatchTitle,
          message: text.noMatch,
        };
  return (
    <GroupedList
      sections={sections}
      getKey={row => row.key}
      renderRow={row => <ReceiptListRow row={row} />}
      onEndReached={loadNextPage}
      header={
        <View style={styles.header}>
          <SearchBox
            label={text.search}
            value={searchText}
            onChange={setSearchText}
          />
          <SplitRow>
            <ChipGroup
              label={text.filter}
              options={SCOPE_OPTIONS}
              value={scope}
              onChange={setScope}
            />
            <Chip
              icon={faQrcode}
              label={text.scanShort}
              onPress={openScanner}
            />
          </SplitRow>
          <QueryBoundary query={query}>
            {page =>
              page.receipts.length === 0 && (
                <EmptyState tint="blue" {...noMatchState} />
              )
            }
          </QueryBoundary>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACING.xs},
});
