import { act, screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  buildDraftDocument,
  draftId,
  renderForm,
} from '../../../../test/drafts';
import { applyEvents } from '../../../redux/live-updates';

const api = setUpApiStub();

test.each(['Documents', 'Review'] as const)(
  'names a file whose preview fails after its upload, on the step %s',
  async step => {
    const document = buildDraftDocument({
      fileName: 'bill.jpg',
      previewStatus: 'pending',
    });
    const route = `GET /documents/${document.key}`;
    api.setResponse(route, { body: document.uploaded });
    const { store } = await renderForm(
      api,
      buildDraft({ step, documents: [document] }),
    );

    api.setResponse(route, {
      body: { ...document.uploaded, previewStatus: 'failed' },
    });
    act(() =>
      store.dispatch(
        applyEvents([{ type: 'document_changed', requestId: draftId }]),
      ),
    );

    expect(
      await screen.findByText(/bill\.jpg has no preview and may be damaged/),
    ).toBeVisible();
  },
);
