.card.drop-zone {
  padding-block: 48px;
  border: 2px dashed var(--fieldBorder);
  box-shadow: none;
}

.import-columns {
  --side: 380px;
}

.row-message {
  margin-top: 2px;
  font-size: 0.875rem;
}

.import-anyway {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  min-height: 36px;
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

.import-anyway input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}

.column-summary .facts {
  row-gap: 8px;
  font-size: 0.875rem;
}

.column-choice {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
  align-items: center;
  font-size: 0.875rem;
}

.column-choice select {
  min-height: 44px;
  padding-inline: 8px;
  border: 1px solid var(--fieldBorder);
  border-radius: 8px;
  background: var(--card);
  color: var(--text);
}

.column-choice select:has([value='']:checked) {
  color: var(--mutedText);
}

@media (width < 740px) {
  .import-actions > * {
    flex-basis: 100%;
  }
}
