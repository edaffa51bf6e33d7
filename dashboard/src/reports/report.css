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

.figure.stops {
  --width: 56px;
}

.figure.hours {
  --width: 112px;
}

.figure .bar {
  min-width: 2px;
  height: 12px;
  border-radius: 2px;
  background: var(--success);
  print-color-adjust: exact;
}

.figure.hours .bar {
  background: var(--primary);
}
