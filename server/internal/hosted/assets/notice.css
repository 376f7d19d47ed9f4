.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 12px;
  padding: 5px 12px;
  border-radius: 16px;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 700;
}

.fields {
  padding-block: 4px;
}

.fields > div {
  padding: 12px 0;
}

.fields > div + div {
  border-top: 1px solid var(--border);
}

.fields dt {
  color: var(--secondary);
  font-size: 0.8125rem;
}

.fields .emphasized dd {
  font-weight: 700;
}

.choice {
  --choice: var(--success);
  --choice-fill: var(--success-fill);
  display: flex;
  align-items: center;
  gap: 14px;
  margin-bottom: 8px;
  padding: 12px 14px;
  border: 2px solid transparent;
  border-radius: 12px;
  background: var(--surface);
  font-weight: 500;
  cursor: pointer;
}

.choice.suspected_fraud {
  --choice: var(--danger);
  --choice-fill: var(--danger-fill);
}

.choice:active,
.choice:has(:checked) {
  background: var(--choice-fill);
}

.choice:has(:checked) {
  border-color: var(--choice);
}

.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--choice);
}

.choice .hint {
  display: block;
  font-weight: 400;
}

.notice .label {
  margin-top: 16px;
}

.notice textarea {
  margin-bottom: 6px;
  resize: vertical;
}

#note-warning {
  margin: 0 0 8px;
}

.reported-note {
  display: block;
  margin-top: 6px;
  white-space: pre-line;
}

.withdrawn-hint {
  margin-top: 8px;
}

.token {
  font-weight: 500;
}

@media (min-width: 56rem) {
  .page:has(.notice) {
    max-width: 60rem;
    padding-top: 40px;
  }

  .notice {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 40px;
  }
}

@media print {
  .notice form {
    display: none;
  }
}

.button.outlined {
  min-height: 48px;
  margin-bottom: 6px;
  border: 1px solid var(--border);
  background: var(--background);
  color: var(--text);
}
