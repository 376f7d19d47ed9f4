import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { usePullToRefresh } from '../../hooks';
import type { QueryState } from '../feedback/QueryPlaceholder';
import { StaleDataBanner } from '../feedback/StaleDataBanner';
import { StackHeader } from '../headers/StackHeader';
import { Screen } from './Screen';

interface StackScreenProps extends ComponentProps<typeof Screen> {
  title: string;
  /** Shows a Close button in place of Back. */
  isModal?: boolean;
  headerRight?: ReactNode;
  /** A pull refetches it, and a banner says when its data may be out of date. */
  query?: QueryState;
}

/** A screen under a title and a Back button. `header` goes below the title. */
export function StackScreen({
  title,
  isModal = false,
  headerRight,
  header,
  query,
  ...screenProps
}: StackScreenProps) {
  const { goBack } = useNavigation();
  const refreshControlProps = usePullToRefresh(async () => query?.refetch());

  return (
    <Screen
      {...screenProps}
      refreshControl={query && <RefreshControl {...refreshControlProps} />}
      header={
        <>
          <StackHeader
            title={title}
            onBack={isModal ? undefined : goBack}
            onClose={isModal ? goBack : undefined}
            right={headerRight}
          />
          {header}
          {query?.currentData !== undefined && (
            <StaleDataBanner error={query.error} onRetry={query.refetch} />
          )}
        </>
      }
    />
  );
}
