export {RenameShopScreen} from './RenameShopScreen';
