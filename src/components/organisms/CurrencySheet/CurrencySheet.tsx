import {strings} from '@constants/languages';
import {CurrencyList, type CurrencyListProps} from '../CurrencyList';
import {Sheet, type SheetProps} from '../Sheet';

type CurrencySheetProps = CurrencyListProps &
  Pick<SheetProps, 'isOpen' | 'onClose'>;

export const CurrencySheet = ({
  value,
  onSelect,
  isOpen,
  onClose,
}: CurrencySheetProps) => (
  <Sheet
    title={strings.common.fields.currency}
    isOpen={isOpen}
    onClose={onClose}
    hasList>
    <CurrencyList
      value={value}
      onSelect={code => {
        onClose();
        onSelect(code);
      }}
    />
  </Sheet>
);
