export {AccountKindField} from './AccountKindField';
