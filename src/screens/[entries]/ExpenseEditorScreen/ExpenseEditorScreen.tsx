import type {RootScreenProps} from '@interfaces/routes';
import {FlowEditor} from '../FlowEditor';

export const ExpenseEditorScreen = ({
  route,
}: RootScreenProps<'ExpenseEditor'>) => (
  <FlowEditor type="expense" {...route.params} />
);
