import { renderHookAsync } from '@testing-library/react-native';
import { createProviders } from '../../test/render';
import { useErrorText } from './useErrorText';

test.each([
  [{ code: 'internal', status: 500 }, 'Something went wrong, try again'],
  [{ code: 'code_of_a_newer_server' }, 'Something went wrong, try again'],
  [new TypeError('not a function'), 'Something went wrong, try again'],
  [
    { code: 'open_request_exists' },
    'You already have a request being processed',
  ],
  [{ code: 'file_too_large' }, 'File over 10 MB'],
])('describes %p as "%s"', async (error, expectedText) => {
  const { wrapper } = await createProviders();
  const { result } = await renderHookAsync(useErrorText, { wrapper });
  expect(result.current.getErrorText(error)).toBe(expectedText);
});
