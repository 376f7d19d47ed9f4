.label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 500;
}

.input {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 2px solid transparent;
  border-radius: 10px;
  background: var(--input);
  color: inherit;
  font: inherit;
}

.input::placeholder {
  color: var(--secondary);
}

.input:focus {
  border-color: var(--success);
  outline: 2px solid transparent;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
}

.input.code {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: min(0.4em, 3vw);
  text-align: center;
  text-indent: min(0.4em, 3vw);
}

.field-error {
  display: flex;
  gap: 6px;
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.875rem;
  line-height: 1.3;
}

.button,
.text-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  width: 100%;
  padding: 8px 24px;
  border: 0;
  border-radius: 27px;
  font: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button {
  min-height: 54px;
  margin: 16px 0 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
}

.text-button {
  min-height: 44px;
  background: none;
  color: var(--success);
  font-size: 0.9375rem;
  font-weight: 500;
}

.button:active {
  filter: brightness(0.9);
}

.text-button:active {
  background: var(--success-fill);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.95);
  }

  .text-button:hover {
    background: var(--success-fill);
  }
}

form[aria-busy] button::before {
  content: '';
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  form[aria-busy] button::before {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
