import type { RequestDetail } from '../../types/api';
import { createUuid } from '../../utils/uuid';
import { requestApi } from '../api';
import type { AppThunk } from '../store';
import { replaceDraft } from './cleanup-thunks';
import { blankDraft, createLinkedDraft, type MoveLink } from './draft';

export const startBlankDraft =
  (): AppThunk =>
  (dispatch, _getState, { services }) =>
    dispatch(replaceDraft({ ...blankDraft, id: createUuid(services.random) }));

/** A replay returns the same copies, and restores those that were cleaned up. */
export const copyDocuments = (requestId: string, draftId: string) =>
  requestApi.endpoints.copyRequestDocuments.initiate(
    { requestId, draftId },
    { track: false },
  );

/** Rejects with an `ApiError`, and then leaves the current draft as it is. */
export const startLinkedDraft =
  (kind: MoveLink['kind'], source: RequestDetail): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const id = createUuid(services.random);
    const { items } = await dispatch(copyDocuments(source.id, id)).unwrap();
    dispatch(replaceDraft(createLinkedDraft(id, kind, source, items)));
  };
