.credential-card {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 24px;
  justify-content: center;
  padding: 24px;
  border: 2px dashed var(--fieldBorder);
  border-radius: 8px;
}

.credential-card dl {
  margin: 0;
}

.credential-card dt {
  margin-top: 12px;
}

.credential-card dd {
  margin: 0;
  user-select: all;
}

.credential-card .secret {
  font-family: var(--mantine-font-family-monospace);
  font-size: 1.125rem;
  font-weight: 600;
}

.credential-card .steps {
  flex-basis: 100%;
  font-size: 0.875rem;
}

.credential-card .steps > :first-child {
  font-weight: 600;
}

.print-only {
  display: none;
}

@media print {
  body:has(.print-only) {
    background: white;
  }

  body:has(.print-only) > :not(.print-only) {
    display: none;
  }

  .print-only {
    --mutedText: black;

    display: block;
    max-width: 160mm;
    color: black;
  }
}
