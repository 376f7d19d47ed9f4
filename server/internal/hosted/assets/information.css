h2 {
  font-size: 1.125rem;
}

h2 + p,
li {
  color: var(--secondary);
}

ul {
  padding-left: 1.25em;
}

li + li {
  margin-top: 8px;
}

p + .text-button {
  margin-top: 16px;
}

.card h2 {
  margin-top: 0;
}

.card .button {
  margin-bottom: 0;
}

.steps {
  margin-bottom: 24px;
  padding: 0;
  list-style: none;
  counter-reset: step;
}

.steps li {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 14px;
  margin-top: 16px;
}

.steps li::before {
  content: counter(step);
  counter-increment: step;
  grid-row: span 2;
  width: 2.25em;
  height: 2.25em;
  border-radius: 50%;
  background: var(--success-fill);
  color: var(--success);
  font-weight: 700;
  line-height: 2.25;
  text-align: center;
}
