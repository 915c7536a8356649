export {ProgressSheet} from './ProgressSheet';
export {useProgressSheet} from './useProgressSheet';
