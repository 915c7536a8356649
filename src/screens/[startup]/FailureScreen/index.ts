export {FailureScreen} from './FailureScreen';
export {RenderErrorBoundary} from './RenderErrorBoundary';
