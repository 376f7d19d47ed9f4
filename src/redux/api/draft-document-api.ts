import type {
  Document,
  DocumentList,
  ProofCheck,
  ProofQuery,
} from '../../types/api';
import { baseApi } from './base-api';

/** The documents of a draft. The event `document_changed` invalidates `DraftDocuments`. */
export const draftDocumentApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDraftDocument: build.query<Document, string>({
      query: id => ({ url: `/documents/${id}` }),
      providesTags: ['DraftDocuments'],
    }),
    getProofCheck: build.query<ProofCheck, ProofQuery & { requestId: string }>({
      query: ({ requestId, ...data }) => ({
        method: 'POST',
        url: `/requests/${requestId}/proof-check`,
        data,
      }),
      // The server compares the documents with the profile's name.
      providesTags: ['DraftDocuments', 'User'],
    }),
    copyRequestDocuments: build.mutation<
      DocumentList,
      { requestId: string; draftId: string }
    >({
      query: ({ requestId, draftId }) => ({
        method: 'POST',
        url: `/requests/${requestId}/copy`,
        data: { id: draftId },
      }),
    }),
    deleteDocument: build.mutation<
      void,
      { requestId: string; documentId: string }
    >({
      query: ({ requestId, documentId }) => ({
        method: 'DELETE',
        url: `/requests/${requestId}/documents/${documentId}`,
      }),
    }),
  }),
});

export const { useGetDraftDocumentQuery, useGetProofCheckQuery } =
  draftDocumentApi;
