export {TaskProgress} from './TaskProgress';
