export {PaymentEditorScreen} from './PaymentEditorScreen';
