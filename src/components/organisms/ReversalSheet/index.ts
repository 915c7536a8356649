export {ReversalSheet} from './ReversalSheet';
export {useReversal} from './useReversal';
