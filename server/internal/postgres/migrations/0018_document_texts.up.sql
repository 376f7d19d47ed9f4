-- The words of a document's first pages, as a JSON array of proof.Page. The row is inserted when the preview is
-- ready, and pages is null until the job has read them. A document without a row is not checked.
CREATE TABLE document_texts (
    document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    pages       json
);
