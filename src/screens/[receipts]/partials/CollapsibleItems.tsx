import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useMemo, useState, type ComponentProps} from 'react';
import {Button} from '@components/atoms/Button';
import {ReceiptItemRows} from '@components/organisms/ReceiptItemRows';
import {strings} from '@constants/languages';
import {combineRepeatedItems} from '@domain/receipts/combineRepeatedItems';

interface CollapsibleItemsProps extends ComponentProps<typeof ReceiptItemRows> {
  /** The rows shown until the user asks for all. The button counts as one. */
  maxRowCount: number;
}

export const CollapsibleItems = ({
  items: printedItems,
  maxRowCount,
  ...rowsProps
}: CollapsibleItemsProps) => {
  const items = useMemo(
    () => combineRepeatedItems(printedItems),
    [printedItems],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && items.length > maxRowCount;
  return (
    <>
      <ReceiptItemRows
        {...rowsProps}
        items={isCollapsed ? items.slice(0, maxRowCount - 1) : items}
      />
      {isCollapsed && (
        <Button
          variant="secondary"
          icon={faChevronDown}
          label={strings.receipts.showAllItems(items.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};
