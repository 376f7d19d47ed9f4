import { screen, userEvent } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildReview } from '../../../../test/factories';
import {
  getNoteField,
  pressButton,
  renderReview,
} from '../../../../test/review-screen';

const api = setUpApiStub();

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

test('keeps "Needs more information" checked when a common note is added', async () => {
  await renderReview(api);
  await pressButton('Reject');
  await userEvent.press(getCheckbox('Needs more information'));
  await userEvent.press(getCheckbox('Too old'));
  expect(getCheckbox('Needs more information')).toBeChecked();
});

test('appends a second common note to the first', async () => {
  await renderReview(api);
  await pressButton('Reject');
  await userEvent.press(getCheckbox('Too old'));
  await userEvent.press(getCheckbox('Name missing'));
  expect(getNoteField()).toHaveDisplayValue(/too old.*Your name isn’t/s);
});

test('adds a common note in the requester’s language, with a hint', async () => {
  await renderReview(api, { review: buildReview({ requesterLocale: 'es' }) });
  await pressButton('Reject');
  await userEvent.press(getCheckbox('Too old'));
  expect(getNoteField()).toHaveDisplayValue(
    'El documento es demasiado antiguo. Añade uno reciente.',
  );
  expect(screen.getByText(/added in Spanish/)).toBeOnTheScreen();
});
