.page:has(.worklist-heading) {
  max-width: 78rem;
  padding-top: 28px;
}

.info {
  --tone: var(--light, #1d5fc2) var(--dark, #8ab8ff);
  --tone-fill: var(--light, #e3eeff) var(--dark, #14284a);
}

.worklist-heading,
.submit {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 12px 24px;
  margin-bottom: 16px;
}

.worklist-heading > div,
.submit > div {
  flex: 1 1 20rem;
}

.worklist-heading h1,
.worklist-heading .lead {
  margin-bottom: 2px;
}

.banner ul {
  padding-left: 1.1em;
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
}

.pill {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 14px;
  border-radius: 22px;
  background: var(--input);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}

.pill.outlined {
  border: 1px solid var(--border);
  background: none;
}

.pill:active {
  background: var(--border);
}

.pill[aria-current] {
  background: var(--text);
  color: var(--background);
}

.empty {
  display: grid;
  justify-items: center;
  padding: 48px 0 24px;
  text-align: center;
}

.empty + .pills {
  justify-content: center;
}

.empty h2 {
  margin-top: 0;
  font-size: 1.125rem;
}

.worklist {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  line-height: 1.45;
}

.worklist tr {
  border-bottom: 1px solid var(--border);
}

.worklist th,
.worklist td {
  padding: 12px 20px 12px 0;
  font-weight: 400;
  text-align: start;
  vertical-align: top;
}

.worklist thead th,
.worklist [data-label]::before {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.worklist tr > :last-child {
  padding-right: 0;
}

.worklist .address span {
  display: inline-block;
}

.worklist .previous {
  color: var(--secondary);
}

.worklist .new {
  font-weight: 700;
}

.worklist select {
  min-height: 44px;
  padding: 0;
  border: 0 solid var(--input);
  border-inline-width: 10px;
}

.worklist select:focus,
.worklist select[aria-invalid='true'] {
  border-color: var(--input);
  outline: 2px solid var(--success);
}

.worklist select[aria-invalid='true']:not(:focus) {
  outline-color: var(--danger);
}

.person,
.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 10px;
  margin-bottom: 2px;
}

.person a {
  color: inherit;
  font-weight: 500;
  text-decoration-color: var(--secondary);
  text-underline-offset: 3px;
}

.tag {
  display: inline-flex;
  align-items: center;
  align-self: center;
  gap: 4px;
  padding: 2px 9px 2px 6px;
  border-radius: 12px;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
}

.note {
  margin-top: 4px;
  white-space: pre-line;
}

.submit {
  align-items: center;
  padding: 12px 0;
  background: var(--background);
}

.submit label {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding-bottom: 4px;
  font-size: 0.9375rem;
}

.submit input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--success);
}

.submit .button {
  margin: 0;
}

@media (min-width: 60rem) {
  .worklist {
    table-layout: fixed;
  }

  .worklist thead th:nth-child(1) {
    width: 29%;
  }

  .person {
    display: grid;
    grid-template-columns: 1fr 8.5rem;
  }

  .worklist thead th:nth-child(4) {
    width: 14%;
  }

  .worklist thead th:nth-child(5),
  .submit .button {
    width: 16rem;
  }

  .submit {
    position: sticky;
    bottom: 0;
    box-shadow: 0 -1px var(--border);
  }

  /* Keeps a focused control above the sticky row. */
  :root {
    scroll-padding-bottom: 7rem;
  }
}

@media (max-width: 59.99rem) {
  .worklist thead {
    display: none;
  }

  .worklist tr {
    display: block;
    padding: 12px 0;
  }

  .worklist th,
  .worklist td {
    display: block;
    padding: 4px 0;
  }

  .worklist [data-label]::before {
    content: attr(data-label);
    display: block;
  }

  .person a {
    margin: -10px 0;
    padding: 10px 0;
    font-size: 1.0625rem;
    font-weight: 700;
  }

  .person + .person {
    margin-top: 20px;
  }
}
