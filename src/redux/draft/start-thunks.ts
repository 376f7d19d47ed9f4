import type { Request, RequestDetail } from '../../types/api';
import { createUuid } from '../../utils/uuid';
import { requestApi } from '../api';
import type { AppThunk } from '../store';
import { replaceDraft } from './cleanup-thunks';
import {
  blankDraft,
  createLinkedDraft,
  createMoveBackDraft,
  MAX_UNLISTED_COUNT,
  type MoveLink,
} from './draft';
import { institutionsSelected } from './draft-slice';
import { collectMoveCustomers } from './household';

export const startBlankDraft =
  (): AppThunk =>
  (dispatch, _getState, { services }) =>
    dispatch(replaceDraft({ ...blankDraft, id: createUuid(services.random) }));

/** Selects the move's institutions that are in the cached list or in the detail of `source`. The picker suggests any others once it has loaded. */
export const startMoveBackDraft =
  (source: Request): AppThunk =>
  (dispatch, getState, { services }) => {
    const { requestCache, referenceCache } = getState();
    const detail = requestCache.details.find(({ id }) => id === source.id);
    const earlierCustomers = collectMoveCustomers(
      source,
      requestCache.list ?? [],
      detail?.moveNotifications,
    );
    const knownInstitutions = [
      ...(referenceCache.institutions ?? []),
      ...(detail?.institutions.filter(({ active }) => active) ?? []),
    ];
    const institutions = Object.keys(earlierCustomers).flatMap(
      institutionId =>
        knownInstitutions.find(({ id }) => id === institutionId) ?? [],
    );
    // A correction or an extension holds only some of its move's unlisted names.
    const unlistedInstitutionNames =
      detail?.unlistedNotices
        ?.slice(0, MAX_UNLISTED_COUNT)
        .map(({ institutionName }) => institutionName) ??
      source.unlistedInstitutionNames;
    dispatch(
      replaceDraft(
        createMoveBackDraft(createUuid(services.random), {
          ...source,
          unlistedInstitutionNames,
        }),
      ),
    );
    dispatch(institutionsSelected({ institutions, earlierCustomers }));
  };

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
