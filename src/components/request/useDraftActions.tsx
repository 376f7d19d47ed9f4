import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useOpenDraft, useServerCall } from '../../hooks';
import { replaceDraft } from '../../redux/draft/document-thunks';
import { blankDraft, type Draft, type MoveLink } from '../../redux/draft/draft';
import { selectDraft } from '../../redux/draft/draft-slice';
import {
  createResubmissionDraft,
  startLinkedDraft,
  startMoveBackDraft,
} from '../../redux/draft/start-thunks';
import { useAppStore } from '../../redux/hooks';
import type { Request, RequestDetail } from '../../types/api';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface Confirmation {
  kind: 'discard' | 'replace';
  onConfirm: () => void;
}

/** Opens, replaces or discards the draft. The caller must render `dialog`, which confirms the loss of an edited draft. */
export function useDraftActions() {
  const { t } = useTranslation('newRequest');
  const store = useAppStore();
  const { getErrorText } = useErrorText();
  const { openDraft, showForm } = useOpenDraft();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [linkKind, setLinkKind] = useState<MoveLink['kind']>();
  const proofCopy = useServerCall({ onSuccess: showForm });

  /** Opens the edited draft if `isSameDraft` accepts it, and otherwise calls `startDraft` to replace it. */
  function continueOrReplace(
    isSameDraft: (draft: Draft) => boolean,
    startDraft: () => void,
  ) {
    const draft = selectDraft(store.getState());
    if (draft === null) {
      startDraft();
    } else if (isSameDraft(draft)) {
      showForm();
    } else {
      setConfirmation({ kind: 'replace', onConfirm: startDraft });
    }
  }

  function discardDraft() {
    setConfirmation({
      kind: 'discard',
      onConfirm: () => store.dispatch(replaceDraft(blankDraft)),
    });
  }

  function startResubmission(request: RequestDetail) {
    const isSameDraft = ({ id, origin }: Draft) =>
      id === request.id &&
      origin.kind === 'resubmission' &&
      origin.expectedVersion === request.version;
    continueOrReplace(isSameDraft, () => {
      store.dispatch(replaceDraft(createResubmissionDraft(request)));
      showForm();
    });
  }

  /** Reverses the temporary move of `request`. */
  function startMoveBack(request: Request) {
    const isSameDraft = ({ origin }: Draft) => origin.kind === 'moveBack';
    continueOrReplace(isSameDraft, () => {
      store.dispatch(startMoveBackDraft(request));
      showForm();
    });
  }

  /** Corrects or extends the move of `request`, with copies of its documents. */
  function changeMove(kind: MoveLink['kind'], request: RequestDetail) {
    const isSameDraft = ({ moveLink }: Draft) =>
      moveLink?.kind === kind && moveLink.requestId === request.id;
    continueOrReplace(isSameDraft, () => {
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
