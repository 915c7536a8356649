export {AccountCards} from './AccountCards';
