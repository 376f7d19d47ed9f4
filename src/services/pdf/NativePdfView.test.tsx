import { fireEvent, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const handlers = {
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <NativePdfView
      uri="file:///proof.pdf"
      accessibilityLabel="Proof"
      initialPage={2}
      {...handlers}
    />,
  );
  return { ...handlers, pdf: screen.UNSAFE_getByType(Pdf) };
}

test('opens the local file without trusting all certificates', () => {
  expect(renderPdfView().pdf.props).toMatchObject({
    source: { uri: 'file:///proof.pdf' },
    trustAllCerts: false,
  });
});

test('opens on the initial page', () => {
  expect(renderPdfView().pdf.props.page).toBe(2);
});

test('reports the page count', () => {
  const { pdf, onLoad } = renderPdfView();
  fireEvent(pdf, 'loadComplete', 3, '/proof.pdf', { width: 595, height: 842 });
  expect(onLoad).toHaveBeenCalledWith(3);
});

test('reports a page change', () => {
  const { pdf, onPageChange } = renderPdfView();
  fireEvent(pdf, 'pageChanged', 2, 3);
  expect(onPageChange).toHaveBeenCalledWith(2);
});

test('reports a file that cannot be opened', () => {
  const { pdf, onError } = renderPdfView();
  fireEvent(pdf, 'error', new Error('Load pdf failed'));
  expect(onError).toHaveBeenCalledWith();
});
