import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import { buildAuditEvent, buildReview } from '../../../../test/factories';
import { pressButton, renderReview } from '../../../../test/review-screen';
import type { RequestDetail } from '../../../types/api';

const api = setUpApiStub();
const releaseRoute = 'POST /admin/requests/1/release';
const note = 'The logo looks edited.';

const getReleaseNoteField = () => screen.getByLabelText(/^Note for colleagues/);

async function typeReleaseNote(text: string) {
  await renderReview(api);
  await pressButton('More actions');
  await userEvent.paste(getReleaseNoteField(), text);
}

function renderReleasedRequest(overrides: Partial<RequestDetail> = {}) {
  return renderReview(api, {
    review: buildReview({ actorNames: { colleague: 'Amara Diallo' } }),
    auditEvents: [
      buildAuditEvent({ action: 'released', actorId: 'colleague', note }),
      buildAuditEvent({ action: 'released', actorId: null }),
    ],
    ...overrides,
  });
}

test('keeps the note after a failed release', async () => {
  api.setResponse(releaseRoute, { status: 500 });
  await typeReleaseNote(note);
  await pressButton('Release to the queue');
  await screen.findByText('Something went wrong, try again');
  expect(getReleaseNoteField()).toHaveDisplayValue(note);
});

test('blocks the release while the note is over 1,000 characters', async () => {
  await typeReleaseNote('a'.repeat(1001));
  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Release to the queue' }),
    ).toBeDisabled(),
  );
});

test('asks before leaving with an unsent release note', async () => {
  await typeReleaseNote(note);
  await pressButton('Close');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the note above the proof and in the timeline, despite a later release without one', async () => {
  await renderReleasedRequest();
  expect(screen.getByText('Note from Amara Diallo')).toBeOnTheScreen();
  expect(screen.getAllByText(note)).toHaveLength(2);
});

test.each<Partial<RequestDetail>>([{ status: 'approved' }, { version: 2 }])(
  'shows the note only in the timeline of a request with %j',
  async overrides => {
    await renderReleasedRequest(overrides);
    expect(screen.queryByText('Note from Amara Diallo')).toBeNull();
    expect(screen.getByText(note)).toBeOnTheScreen();
  },
);
