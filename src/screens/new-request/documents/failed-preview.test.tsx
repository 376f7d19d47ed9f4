import { screen } from '@testing-library/react-native';
import { setUpApiStub } from '../../../../test/api-stub';
import {
  buildDraft,
  buildDraftDocument,
  renderForm,
} from '../../../../test/drafts';

const api = setUpApiStub();

test.each(['Documents', 'Review'] as const)(
  'names a file whose preview fails after its upload, on the step %s',
  async step => {
    const document = buildDraftDocument({
      fileName: 'bill.jpg',
      previewStatus: 'pending',
    });
    api.setResponse(`GET /documents/${document.key}`, {
      body: { ...document.uploaded, previewStatus: 'failed' },
    });

    await renderForm(api, buildDraft({ step, documents: [document] }));

    expect(
      await screen.findByText(/bill\.jpg has no preview and may be damaged/),
    ).toBeVisible();
  },
);
