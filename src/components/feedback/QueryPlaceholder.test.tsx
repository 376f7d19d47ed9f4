import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { QueryPlaceholder, type QueryState } from './QueryPlaceholder';
import { SkeletonCards } from './Skeleton';

async function renderPlaceholder(state: Omit<QueryState, 'refetch'>) {
  const refetch = jest.fn(async () => {});
  await renderWithProviders(
    <QueryPlaceholder query={{ ...state, refetch }}>
      <SkeletonCards heights={[48]} />
    </QueryPlaceholder>,
  );
  return refetch;
}

test('refetches a failed query on request', async () => {
  const refetch = await renderPlaceholder({ error: { code: 'network' } });
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('shows the skeleton while a failed query is retried', async () => {
  await renderPlaceholder({ error: { code: 'network' }, isFetching: true });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offers no retry for a record that does not exist', async () => {
  await renderPlaceholder({ error: { code: 'not_found' } });
  expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
