import { createRoot } from 'react-dom/client';
import { createPersistentDevice } from '../browser/persistent-device';
import { PreviewPage } from './PreviewPage';

createRoot(document.getElementById('root')!).render(
  <PreviewPage device={createPersistentDevice()} />,
);
