export {NewAccountFields} from './NewAccountFields';
