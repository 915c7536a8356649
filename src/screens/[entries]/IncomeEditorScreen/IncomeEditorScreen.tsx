import type {RootScreenProps} from '@interfaces/routes';
import {FlowEditor} from '../FlowEditor';

export const IncomeEditorScreen = ({
  route,
}: RootScreenProps<'IncomeEditor'>) => (
  <FlowEditor type="income" {...route.params} />
);
