import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useState} from 'react';
import {Button} from '@components/atoms/Button';
import {ReceiptItemRows} from '@components/organisms/ReceiptItemRows';
import {strings} from '@constants/languages';

const COLLAPSED_ITEM_COUNT = 5;
const MAX_UNCOLLAPSED_ITEM_COUNT = 7;

/** Shortens a long receipt, so that its total stays on the first screen. */
export const CollapsibleItems = ({
  items,
  ...rowsProps
}: Parameters<typeof ReceiptItemRows>[0]) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && items.length > MAX_UNCOLLAPSED_ITEM_COUNT;
  return (
    <>
      <ReceiptItemRows
        {...rowsProps}
        items={isCollapsed ? items.slice(0, COLLAPSED_ITEM_COUNT) : items}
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
