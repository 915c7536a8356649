import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {TextBox} from '@components/atoms/TextBox';
import {strings} from '@constants/languages';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export const SearchBox = ({label, value, onChange}: SearchBoxProps) => (
  <TextBox
    role="searchbox"
    aria-label={label}
    placeholder={label}
    value={value}
    onChangeText={onChange}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Icon icon={faMagnifyingGlass} color="textMuted" size={16} />}
    trailing={
      value !== '' && (
        <IconButton
          icon={faXmark}
          color="textMuted"
          label={strings.common.clearSearch}
          onPress={() => onChange('')}
        />
      )
    }
  />
);
