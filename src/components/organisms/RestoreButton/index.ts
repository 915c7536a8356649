export {RestoreButton} from './RestoreButton';
