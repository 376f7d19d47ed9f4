-- The label of a customer reference: the institution's own, or else the usual one in its category.
ALTER TABLE institutions ADD resolved_reference_label text NOT NULL GENERATED ALWAYS AS (
    coalesce(reference_label, CASE category
        WHEN 'bank' THEN 'Account number'
        WHEN 'utility' THEN 'Account number'
        WHEN 'insurer' THEN 'Policy number'
        WHEN 'government' THEN 'Reference number'
        WHEN 'employer' THEN 'Employee number'
        WHEN 'school' THEN 'Student number'
        ELSE 'Customer number'
    END)
) STORED;

-- Returns the current label of each entry of customer_references, under the same institution id.
CREATE FUNCTION resolve_reference_labels(customer_references jsonb) RETURNS jsonb LANGUAGE sql STABLE AS $$
    SELECT coalesce(jsonb_object_agg(id, resolved_reference_label), '{}')
    FROM institutions
    WHERE id = ANY (ARRAY(SELECT jsonb_object_keys(customer_references)::uuid))
$$;

-- The labels at submission, which a later edit of an institution does not change.
ALTER TABLE requests ADD reference_labels jsonb NOT NULL DEFAULT '{}';
ALTER TABLE earlier_versions ADD reference_labels jsonb NOT NULL DEFAULT '{}';

UPDATE requests SET reference_labels = resolve_reference_labels(customer_references)
WHERE customer_references <> '{}';
UPDATE earlier_versions SET reference_labels = resolve_reference_labels(customer_references)
WHERE customer_references <> '{}';
