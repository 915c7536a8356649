export {ReceiptPhotoScreen} from './ReceiptPhotoScreen';
