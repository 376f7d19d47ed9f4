import type { PropsWithChildren } from 'react';
import { useErrorText } from '../../hooks';
import { isAccessError } from '../../services/api/api-error';
import { ErrorState } from './ErrorState';

/** The part of a query's result that its screen's states need. */
export interface QueryState {
  currentData?: unknown;
  error?: unknown;
  isFetching?: boolean;
  refetch: () => PromiseLike<unknown>;
}

interface QueryPlaceholderProps extends PropsWithChildren {
  query: QueryState;
}

/** Stands in for a query that has no data: its error with a retry, or else `children`, a skeleton. */
export function QueryPlaceholder({ query, children }: QueryPlaceholderProps) {
  const { getErrorText } = useErrorText();
  const { error, isFetching, refetch } = query;

  if (!error || isFetching) {
    return children;
  }
  return (
    <ErrorState
      message={getErrorText(error)}
      onRetry={isAccessError(error) ? undefined : refetch}
    />
  );
}
