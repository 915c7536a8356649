export {FlowEditor} from './FlowEditor';
