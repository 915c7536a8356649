import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {strings} from '@constants/languages';
import {Sheet, type SheetProps} from '../Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
}

export const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) => (
  <Sheet {...sheetProps}>
    <AppText color="textMuted">{message}</AppText>
    {children}
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      isBusy={isBusy}
      // The button stays on screen while the sheet slides out.
      disabled={!sheetProps.isOpen}
      onPress={onConfirm}
    />
    <Button label={cancelLabel} variant="text" onPress={sheetProps.onClose} />
  </Sheet>
);
