.figures .table {
  min-width: 760px;
}

.figures .table :is(th, td) {
  padding-block: 10px;
  vertical-align: middle;
}

.figures .total > :is(th, td) {
  font-weight: 700;
}

.figure {
  display: grid;
  grid-template-columns: var(--width) 1fr;
  gap: 12px;
  align-items: center;
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

.figure.of-stops {
  --width: 64px;
}

.figure.of-hours {
  --width: 112px;
}

.figure .bar {
  min-width: 2px;
  height: 12px;
  border-radius: 2px;
  background: var(--success);
  print-color-adjust: exact;
}

.figure.of-hours .bar {
  background: var(--primary);
}

/* Each heading ends where its figures do. */
.figures thead th:nth-child(4) {
  padding-inline-start: 78px;
}

@media (width < 740px) {
  .figures .table,
  .figures .table :is(thead, tbody) {
    display: block;
    min-width: 0;
  }

  .figures tr {
    display: grid;
    grid-template-columns: 1fr 1fr 1.5fr;
    gap: 4px 8px;
    padding: 8px 16px;
  }

  .card.figures .table tr > :is(th, td) {
    min-width: 100%;
    padding: 0;
  }

  .figures tr > :is(:first-child, :last-child) {
    grid-column: 1 / -1;
  }

  .figures thead th:is(:first-child, :last-child),
  .figures td:last-child:not(:has(.chip)) {
    display: none;
  }

  .figure {
    display: block;
    text-align: start;
  }
}
