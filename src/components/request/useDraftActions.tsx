import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { useServerCall } from '../../hooks/useServerCall';
import {
  blankDraft,
  createResubmissionDraft,
  type MoveLink,
} from '../../redux/draft/draft';
import { selectDraft } from '../../redux/draft/draft-slice';
import {
  replaceDraft,
  startLinkedDraft,
  startMoveBackDraft,
} from '../../redux/draft/draft-thunks';
import { useAppStore } from '../../redux/hooks';
import type { Request, RequestDetail } from '../../types/api';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface Confirmation {
  kind: 'discard' | 'replace';
  onConfirm: () => void;
}

/** The ways into the form. Render `dialog`: no action loses a draft without asking in it. */
export function useDraftActions() {
  const { t } = useTranslation('newRequest');
  const store = useAppStore();
  const { getErrorText } = useErrorText();
  const { openDraft, showForm } = useOpenDraft();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [linkKind, setLinkKind] = useState<MoveLink['kind']>();
  const proofCopy = useServerCall({ onSuccess: showForm });

  function confirmReplacement(onConfirm: () => void) {
    if (selectDraft(store.getState()) === null) {
      onConfirm();
    } else {
      setConfirmation({ kind: 'replace', onConfirm });
    }
  }

  function discardDraft() {
    setConfirmation({
      kind: 'discard',
      onConfirm: () => store.dispatch(replaceDraft(blankDraft)),
    });
  }

  function startResubmission(request: RequestDetail) {
    const draft = selectDraft(store.getState());
    if (
      draft?.id === request.id &&
      draft.origin.kind === 'resubmission' &&
      draft.origin.expectedVersion === request.version
    ) {
      showForm();
      return;
    }
    confirmReplacement(() => {
      store.dispatch(replaceDraft(createResubmissionDraft(request)));
      showForm();
    });
  }

  /** Reverses the temporary move of `request`, or continues the draft that does. */
  function startMoveBack(request: Request) {
    if (selectDraft(store.getState())?.origin.kind === 'moveBack') {
      showForm();
      return;
    }
    confirmReplacement(() => {
      store.dispatch(startMoveBackDraft(request));
      showForm();
    });
  }

  /** Corrects or extends the move of `request`, with copies of its documents. */
  function changeMove(kind: MoveLink['kind'], request: RequestDetail) {
    const moveLink = selectDraft(store.getState())?.moveLink;
    if (moveLink?.kind === kind && moveLink.requestId === request.id) {
      showForm();
      return;
    }
    confirmReplacement(() => {
      setLinkKind(kind);
      proofCopy.runCall(() => store.dispatch(startLinkedDraft(kind, request)));
    });
  }

  const dialog = confirmation && (
    <ConfirmDialog
      visible
      isDestructive
      icon={confirmation.kind === 'discard' ? Trash : FilePen}
      tone={confirmation.kind === 'discard' ? 'danger' : 'warning'}
      title={t(`draft.${confirmation.kind}.title`)}
      message={t(`draft.${confirmation.kind}.message`)}
      confirmLabel={t(`draft.${confirmation.kind}.confirm`)}
      cancelLabel={t('draft.keep')}
      onSuccess={confirmation.onConfirm}
      onClose={() => setConfirmation(undefined)}
    />
  );

  return {
    openDraft,
    discardDraft,
    startResubmission,
    startMoveBack,
    changeMove,
    /** The kind of draft that `changeMove` is copying documents for. */
    startingKind: proofCopy.isRunning ? linkKind : undefined,
    startErrorText: proofCopy.error && getErrorText(proofCopy.error),
    dialog,
  };
}
