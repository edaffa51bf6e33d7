.stops {
  margin: 0 -12px;
  padding: 0;
  list-style: none;
  font-size: 0.9375rem;
}

.stop {
  position: relative;
  display: grid;
  grid-template-columns: 44px 28px minmax(0, 1fr) fit-content(50%);
  gap: 2px 4px;
  align-items: center;
  padding: 6px 12px 6px 0;
  border-top: 1px solid var(--border);
  background: var(--card);
  content-visibility: auto;
  contain-intrinsic-height: auto 44px;
  overflow-clip-margin: 4px;
}

.stop:has([aria-pressed='true']) {
  z-index: 1;
  border-radius: 8px;
  box-shadow:
    0 0 0 2px var(--primary),
    0 4px 16px var(--shadow);
}

.stop > button {
  display: grid;
  place-items: center;
  height: 44px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--mutedText);
  cursor: grab;
  touch-action: none;
}

.stop > button:hover {
  background: var(--neutralTint);
}

.stop > .chips {
  justify-content: flex-end;
}

@media (width < 740px) {
  .stop > .chips {
    grid-column: 3 / -1;
    justify-content: flex-start;
  }
}
