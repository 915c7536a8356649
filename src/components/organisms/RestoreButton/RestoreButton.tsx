import {Button} from '@components/atoms/Button';
import {strings} from '@constants/languages';
import {useRuntime} from '@hooks/useRuntime';

export const RestoreButton = () => {
  const {filePicker} = useRuntime().services;
  return (
    <Button
      label={strings.backup.restore}
      variant="text"
      onPress={() => filePicker.pickDocument('any')}
    />
  );
};
