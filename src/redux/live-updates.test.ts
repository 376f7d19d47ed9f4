import { COALESCING_WINDOW_MS, createEventBatcher } from './live-updates';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes the first event on at once', () => {
  const onBatch = jest.fn();
  createEventBatcher(onBatch).addEvent({ type: 'ready' });
  expect(onBatch).toHaveBeenCalledWith([{ type: 'ready' }]);
});

test('coalesces the rest of a burst into one batch', () => {
  const onBatch = jest.fn();
  const { addEvent } = createEventBatcher(onBatch);
  addEvent({ type: 'ready' });
  addEvent({ type: 'user_changed' });
  addEvent({ type: 'institutions_changed' });
  jest.advanceTimersByTime(10 * COALESCING_WINDOW_MS);
  expect(onBatch.mock.calls.slice(1)).toEqual([
    [[{ type: 'user_changed' }, { type: 'institutions_changed' }]],
  ]);
});
