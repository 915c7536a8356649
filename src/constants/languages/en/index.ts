export {common} from './common';
export {errors} from './errors';
export {home} from './home';
export {navigation} from './navigation';
export {transfer} from './transfer';
export {validation} from './validation';
