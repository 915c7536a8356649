import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {Icon} from '@components/atoms/Icon';
import {ListRow, type ListRowProps} from '../ListRow';

/** One choice in a list of mutually exclusive ones. */
export const OptionRow = ({
  isSelected,
  ...rowProps
}: ListRowProps & {isSelected: boolean}) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      isSelected && <Icon icon={faCircleCheck} color="link" size={20} />
    }
    {...rowProps}
  />
);
