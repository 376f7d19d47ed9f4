import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createSessionController } from '../../src/redux/session-controller';
import type { FakeDevice } from '../fakes/device';
import { fetchFileOverHttp } from '../fakes/files';
import { composeFakeServices } from '../fakes/services';
import { emulateDisplay } from './display';
import { openBrowserFileStore } from './file-store';
import { InlineCalendar } from './InlineCalendar';
import { PdfCanvasView } from './PdfCanvasView';
import { createPersistentDevice } from './persistent-device';
import { chooseFileInDialog } from './PickerDialog';
import { SignInFrame } from './SignInFrame';
import { applyPendingLogin } from './test-login';

declare global {
  interface Window {
    /** Lets the end-to-end tests control the fakes. */
    fakeDevice: FakeDevice;
  }
}

emulateDisplay(new URLSearchParams(location.search));

window.fakeDevice = createPersistentDevice();
window.fakeDevice.setState({ isSplashScreenVisible: true });

const services = composeFakeServices({
  apiUrl: location.origin,
  device: window.fakeDevice,
  storageBackend: localStorage,
  fileStore: await openBrowserFileStore(),
  fetchFile: fetchFileOverHttp,
  chooseFile: chooseFileInDialog,
  views: {
    PdfView: PdfCanvasView,
    SignInWebView: SignInFrame,
    DatePicker: InlineCalendar,
  },
});

await applyPendingLogin(services);
// A phone has its fonts before the first layout.
await Promise.all([...document.fonts].map(font => font.load()));

createRoot(document.getElementById('root')!).render(
  <App services={services} controller={createSessionController(services)} />,
);
