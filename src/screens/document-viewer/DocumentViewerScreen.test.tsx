import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Image } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { setUpApiStub } from '../../../test/api-stub';
import {
  buildDocument,
  buildRequest,
  buildReview,
  newAddress,
} from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { buildProofCheck } from '../../../test/proof-checks';
import { renderWithProviders } from '../../../test/render';
import type { RootStackParamList } from '../../navigation/types';
import { DocumentViewerScreen } from './DocumentViewerScreen';

const api = setUpApiStub();
const Stack = createNativeStackNavigator<RootStackParamList>();
const photo = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

/** Downloads are answered with `statuses` in order, and then with 200. */
async function renderViewer(
  params: RootStackParamList['DocumentViewer'],
  statuses: number[] = [],
) {
  const fetchFile = jest.fn(
    async () => new Response('content', { status: statuses.shift() ?? 200 }),
  );
  await renderWithProviders(
    <GestureHandlerRootView>
      <Stack.Navigator>
        <Stack.Screen
          name="DocumentViewer"
          component={DocumentViewerScreen}
          initialParams={params}
        />
      </Stack.Navigator>
    </GestureHandlerRootView>,
    { services: createFakeServices({ apiUrl: api.url, fetchFile }) },
  );
  return { fetchFile };
}

test('shows the page number and page count of a PDF', async () => {
  await renderViewer({ source: buildDocument() });
  const pdf = await screen.findByLabelText('water-bill.pdf');
  fireEvent(pdf, 'load', 3);
  fireEvent(pdf, 'pageChange', 2, 3);
  expect(screen.getByText('Page 2 of 3')).toBeVisible();
});

test('shows the JPEG preview of a HEIC image', async () => {
  await renderViewer({
    source: buildDocument({ fileName: 'bill.heic', mimeType: 'image/heic' }),
  });
  const image = await screen.findByLabelText('bill.heic');
  expect(image.props.source.uri).toMatch(/preview\.jpg$/);
});

test('shows a local file without a download', async () => {
  const { fetchFile } = await renderViewer({ source: photo });
  expect(await screen.findByLabelText('photo.jpg')).toHaveProp('source', {
    uri: photo.uri,
  });
  expect(fetchFile).not.toHaveBeenCalled();
});

test('rotates an image by a quarter turn', async () => {
  await renderViewer({ source: photo });
  await userEvent.press(screen.getByRole('button', { name: 'Rotate' }));
  expect(await screen.findByLabelText('photo.jpg')).toHaveStyle({
    transform: [{ rotate: '90deg' }],
  });
});

test('enlarges an image on a pinch', async () => {
  await renderViewer({ source: photo });
  act(() =>
    fireGestureHandler(getByGestureTestId('pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
      { scale: 2 },
    ]),
  );
  expect(screen.getByTestId('zoom-layer')).toHaveStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2 }],
  });
});

test('says that a missing document was deleted', async () => {
  await renderViewer({ source: buildDocument() }, [404]);
  expect(await screen.findByText('This document was deleted')).toBeVisible();
});

test('retries a failed download', async () => {
  await renderViewer({ source: buildDocument() }, [500]);
  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );
  expect(await screen.findByLabelText('water-bill.pdf')).toBeVisible();
});

test('reports a file that the phone cannot decode', async () => {
  await renderViewer({ source: photo });
  fireEvent(await screen.findByLabelText('photo.jpg'), 'error');
  expect(screen.getByText('This phone couldn’t show the file.')).toBeVisible();
});

test('pins the names of the household', async () => {
  await renderViewer({
    source: photo,
    pinned: {
      name: 'Maya Okafor',
      memberNames: ['Dev Shah'],
      address: newAddress,
    },
  });
  expect(await screen.findByText('With Dev Shah')).toBeVisible();
});

test('pins the name and the new address', async () => {
  await renderViewer({
    source: photo,
    pinned: { name: 'Maya Okafor', address: newAddress },
  });
  expect(screen.getByText('Maya Okafor')).toBeVisible();
  expect(
    await screen.findByText(/^48 Alder Grove, Flat 2, Bristol/),
  ).toBeVisible();
});

test('hides the document and the pinned name of a deleted requester', async () => {
  const source = buildDocument();
  api.setResponse(`GET /admin/requests/${source.requestId}`, {
    body: buildRequest({ review: buildReview({ requesterDeleted: true }) }),
  });
  await renderViewer({
    source,
    pinned: { name: 'Maya Okafor', address: newAddress },
  });
  expect(await screen.findByText('This document was deleted')).toBeVisible();
  expect(screen.queryByText(/Maya Okafor|water-bill/)).toBeNull();
});

test('switches between the documents of a request', async () => {
  const documents = [buildDocument(), buildDocument({ fileName: 'lease.pdf' })];
  await renderViewer({ source: documents[0], documents });
  await userEvent.press(screen.getByRole('button', { name: 'Next document' }));
  expect(await screen.findByLabelText('lease.pdf')).toBeVisible();
  expect(screen.getByText('Document 2 of 2')).toBeVisible();
});

test.each([
  ['none', 1654, 2339],
  ['scale', 9248, 6936],
])(
  'uses resizeMethod %s for an image of %i by %i pixels',
  async (expected, width, height) => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementationOnce((_uri, onSuccess) => onSuccess(width, height));
    await renderViewer({ source: photo });
    expect(await screen.findByLabelText('photo.jpg')).toHaveProp(
      'resizeMethod',
      expected,
    );
  },
);

test('opens a reviewed PDF on the page where the address was read', async () => {
  const source = buildDocument({ pageCount: 3 });
  const proofCheck = buildProofCheck(source.id, {}, 2);
  api.setResponse(`GET /admin/requests/${source.requestId}`, {
    body: buildRequest({ review: buildReview({ proofCheck }) }),
  });
  await renderViewer({
    source,
    pinned: { name: 'Maya Okafor', address: newAddress },
  });
  await waitFor(() =>
    expect(screen.getByLabelText('water-bill.pdf')).toHaveProp(
      'initialPage',
      2,
    ),
  );
});
