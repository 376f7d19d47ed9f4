import { screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildDraft, renderForm } from '../../../../test/drafts';

const api = setUpApiStub();

function renderReview(usualSeconds: number | null) {
  api.setResponse('GET /review-time', { body: { usualSeconds } });
  return renderForm(api, buildDraft({ step: 'Review' }));
}

test.each([
  [0, '1 hour'],
  [2 * 3600 + 1, '3 hours'],
  [73 * 3600, '4 days'],
])('rounds %d seconds up to %s', async (usualSeconds, duration) => {
  await renderReview(usualSeconds);
  expect(screen.getByText(`Usually reviewed within ${duration}`)).toBeVisible();
});

test('shows no time without enough decisions', async () => {
  await renderReview(null);
  expect(screen.queryByText(/Usually reviewed/)).toBeNull();
});
