.poster {
  width: 100%;
  height: auto;
  border-radius: 16px;
}

.summary,
.details {
  display: grid;
  align-content: start;
}

.summary {
  gap: 4px;
}

.summary .card {
  margin-top: 12px;
}

.details {
  gap: 20px;
}

.user-text {
  white-space: pre-line;
}

.stores {
  display: flex;
  gap: 12px;
}

.secondary-link {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

a:active {
  opacity: 0.7;
}

.option {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 16px;
}

.option strong {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.option p,
.option small {
  grid-column: 1 / -1;
}

@media (min-width: 900px) {
  body:has(.poster) {
    max-width: 1040px;
  }

  main:has(.poster) {
    grid-template: auto auto 1fr / 4fr 5fr;
    column-gap: 48px;
  }

  .poster {
    position: sticky;
    top: 24px;
    grid-area: 1 / 1 / -1;
  }
}
