import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {strings} from '@constants/languages';
import {FailureScreen} from './FailureScreen';

const RenderFailure = ({error, resetErrorBoundary}: FallbackProps) => (
  <FailureScreen
    title={strings.errors.renderFailedTitle}
    message={strings.errors.renderFailed}
    error={error}
    onRetry={resetErrorBoundary}
  />
);

export const RenderErrorBoundary = ({children}: PropsWithChildren) => (
  <ErrorBoundary FallbackComponent={RenderFailure}>{children}</ErrorBoundary>
);
