import type { ReactNode } from 'react';
import { ErrorBoundary as BaseErrorBoundary } from 'react-error-boundary';
import { ErrorState } from './EmptyState';

export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <BaseErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <ErrorState onRetry={resetErrorBoundary} />}
    >
      {children}
    </BaseErrorBoundary>
  );
}
