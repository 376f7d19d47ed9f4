import type { Document, ProofCheck, ProofQuery } from '../../types/api';
import { baseApi } from './base-api';

/** What the server derives from a draft's documents after their upload. `document_changed` invalidates both queries. */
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
  }),
});

export const { useGetDraftDocumentQuery, useGetProofCheckQuery } =
  draftDocumentApi;
