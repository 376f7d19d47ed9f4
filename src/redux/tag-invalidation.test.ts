import { baseApi } from './api';
import { COALESCING_WINDOW_MS, createTagInvalidator } from './tag-invalidation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('invalidates the first tags at once', () => {
  const dispatch = jest.fn();
  createTagInvalidator(dispatch).invalidateTags(['User']);
  expect(dispatch).toHaveBeenCalledWith(baseApi.util.invalidateTags(['User']));
});

it('coalesces the rest of a burst into one invalidation', () => {
  const dispatch = jest.fn();
  const { invalidateTags } = createTagInvalidator(dispatch);
  invalidateTags(['User']);
  invalidateTags(['Queue']);
  invalidateTags(['Request']);
  jest.advanceTimersByTime(10 * COALESCING_WINDOW_MS);
  expect(dispatch.mock.calls.slice(1)).toEqual([
    [baseApi.util.invalidateTags(['Queue', 'Request'])],
  ]);
});
