export {common} from './common';
export {device} from './device';
export {errors} from './errors';
export {home} from './home';
export {navigation} from './navigation';
export {transfer} from './transfer';
export {validation} from './validation';
