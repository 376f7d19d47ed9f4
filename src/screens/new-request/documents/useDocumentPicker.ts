import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useForegroundCount,
  useServices,
  useSignedInUser,
} from '../../../hooks';
import { addDocument } from '../../../redux/draft/document-thunks';
import type { DraftDocument } from '../../../redux/draft/draft';
import { fileErrorsCleared } from '../../../redux/draft/draft-slice';
import { useAppStore } from '../../../redux/hooks';
import type { PermissionStatus } from '../../../services/services';

export type DocumentSource = 'camera' | 'photos' | 'files';
export type PickerError = 'cameraDenied' | 'photosDenied' | 'failed';

const pickerMethods = {
  camera: 'capturePhoto',
  photos: 'pickPhoto',
  files: 'pickDocument',
} as const;

export function useDocumentPicker() {
  const { t } = useTranslation('newRequest');
  const store = useAppStore();
  const { pickers } = useServices();
  const user = useSignedInUser();
  const [cameraStatus, setCameraStatus] = useCameraPermission();
  const [lastError, setLastError] = useState<PickerError>();
  const isPicking = useRef(false);

  /** A camera names its files by time or at random, which tells the reviewer nothing. */
  function createPhotoName(): string {
    const names = store.getState().draft.documents.map(item => item.fileName);
    let number = 1;
    while (names.includes(t('documents.photoName', { number }))) {
      number += 1;
    }
    return t('documents.photoName', { number });
  }

  async function runPicker(source: DocumentSource, replaced?: DraftDocument) {
    const result = await pickers[pickerMethods[source]]();
    if (result.status === 'picked') {
      const name =
        source === 'camera'
          ? (replaced?.fileName ?? createPhotoName())
          : result.file.name;
      return store.dispatch(
        addDocument(user.id, { ...result.file, name }, replaced?.key),
      );
    }
    if (result.status === 'denied' && source === 'camera') {
      setCameraStatus('denied');
    } else if (result.status === 'denied') {
      setLastError('photosDenied');
    }
    return null;
  }

  /** Resolves to the key of the added document, or to null if none was added. */
  async function pickDocument(
    source: DocumentSource,
    replaced?: DraftDocument,
  ): Promise<string | null> {
    if (isPicking.current) {
      return null;
    }
    isPicking.current = true;
    setLastError(undefined);
    store.dispatch(fileErrorsCleared());
    try {
      return await runPicker(source, replaced);
    } catch {
      setLastError('failed');
      return null;
    } finally {
      isPicking.current = false;
    }
  }

  const hasCamera = cameraStatus !== 'denied' && cameraStatus !== 'unavailable';
  const sources: DocumentSource[] = hasCamera
    ? ['camera', 'photos', 'files']
    : ['photos', 'files'];
  const pickerError: PickerError | undefined =
    lastError ?? (cameraStatus === 'denied' ? 'cameraDenied' : undefined);

  return { sources, pickerError, pickDocument };
}

/** Checks again on each return to the foreground, since the user may have been to the settings. */
function useCameraPermission() {
  const { permissions } = useServices();
  const foregroundCount = useForegroundCount();
  const [status, setStatus] = useState<PermissionStatus>('requestable');

  useEffect(() => {
    permissions.checkPermission('camera').then(
      checkedStatus => {
        // Android also reports a denied permission as `requestable`, which must not overwrite `denied`.
        if (checkedStatus !== 'requestable') {
          setStatus(checkedStatus);
        }
      },
      // If the check fails, the camera button stays visible, and `pickDocument` reports any error.
      () => {},
    );
  }, [foregroundCount, permissions]);

  return [status, setStatus] as const;
}
