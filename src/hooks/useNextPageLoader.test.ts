import { act, renderHook } from '@testing-library/react-native';
import { useNextPageLoader, type PagingState } from './useNextPageLoader';

test.each([
  ['a refetch', { isFetching: true }],
  ['a failure', { error: { code: 'network' } }],
])(
  'defers one page load when the end is reached during %s',
  (_name, overrides) => {
    const idleState: PagingState = {
      currentData: { pages: [[]] },
      hasNextPage: true,
      isFetching: false,
      fetchNextPage: jest.fn(),
    };
    const { result, rerender } = renderHook(useNextPageLoader, {
      initialProps: { ...idleState, ...overrides },
    });

    act(() => result.current());
    expect(idleState.fetchNextPage).not.toHaveBeenCalled();
    rerender(idleState);
    expect(idleState.fetchNextPage).toHaveBeenCalledTimes(1);
  },
);
