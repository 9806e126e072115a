import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { translateError } from '@/i18n/errorMessages';
import { ApiError } from '@/services/api/apiError';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton while `query` loads and an error with Retry when it fails. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useI18n();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    const message = query.error instanceof ApiError ? translateError(t, query.error) : undefined;
    return <ErrorState message={message} onRetry={query.refetch} />;
  }
  return <Skeleton />;
}
