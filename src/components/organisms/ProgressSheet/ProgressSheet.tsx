import {TaskProgress} from '@components/molecules/TaskProgress';
import {Sheet, type SheetProps} from '../Sheet';

export const ProgressSheet = ({
  percent,
  ...sheetProps
}: SheetProps & {percent: number}) => (
  <Sheet {...sheetProps}>
    <TaskProgress
      label={sheetProps.title}
      percent={percent}
      onCancel={sheetProps.onClose}
    />
  </Sheet>
);
