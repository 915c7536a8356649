import {ActionTiles} from '@components/molecules/ActionTiles';
import {useQuickActions} from '@hooks/useQuickActions';

export const HomeButtons = () => {
  const {income, balance, scan} = useQuickActions();
  return <ActionTiles actions={[income, balance, scan]} />;
};
