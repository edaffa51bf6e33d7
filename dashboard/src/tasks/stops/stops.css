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

/* The grip's six dots. As an icon they would be half of a row's elements. */
.stop > button {
  height: 44px;
  padding: 13px 16px;
  border: 0;
  border-radius: 8px;
  background: radial-gradient(currentColor 1.4px, transparent 2px) 0 0 / 6px 6px
    content-box;
  color: var(--mutedText);
  cursor: grab;
  touch-action: none;
}

.stop > button:hover {
  color: var(--primary);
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
