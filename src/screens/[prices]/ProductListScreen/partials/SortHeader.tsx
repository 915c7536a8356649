import {faArrowDownWideShort} from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Chip} from '@components/atoms/Chip';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {PRODUCT_SORTS, type ProductSort} from '@db/queries/prices/productList';

const text = strings.products;
const SORT_OPTIONS = PRODUCT_SORTS.map(value => ({
  value,
  title: text.sorts[value],
}));

interface SortHeaderProps {
  value: ProductSort;
  onChange(sort: ProductSort): void;
}

export const SortHeader = ({value, onChange}: SortHeaderProps) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {text.listTitle}
      </AppText>
      <Chip
        icon={faArrowDownWideShort}
        label={text.sorts[value]}
        aria-label={text.sortButton(text.sorts[value])}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={text.sortTitle}
        options={SORT_OPTIONS}
        value={value}
        onSelect={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.sm},
  title: {flex: 1, paddingLeft: SPACING.xs},
});
