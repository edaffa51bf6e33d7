.toggle,
.small-button {
  display: inline-flex;
  flex: none;
  gap: 6px;
  align-items: center;
  justify-content: center;
  padding: 0 12px;
  border-radius: 8px;
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

.toggle {
  min-height: 44px;
  border: 1px solid var(--fieldBorder);
  background: var(--card);
  color: var(--text);
}

.toggle:hover {
  background: var(--neutralTint);
}

.toggle[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primaryTint);
  color: var(--primary);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.small-button {
  min-height: 36px;
  border: 0;
  background: var(--tint);
  color: var(--ink);
}

.small-button[data-tone='neutral'] {
  color: var(--text);
}

.small-button:hover {
  box-shadow: inset 0 0 0 1px var(--ink);
}

.small-button:disabled {
  opacity: 0.6;
  cursor: default;
}

:is(.toggle, .small-button):active {
  translate: 0 1px;
}

.notice .small-button {
  background: var(--card);
}

.next-steps {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  margin-top: 8px;
}

.day-picker {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: flex-start;
}

.day-picker > :first-child {
  flex: 1 1 150px;
}

/* Level with the input, below its label. */
.day-picker > .toggle {
  margin-top: 26px;
}

@media (pointer: coarse) {
  .small-button {
    min-width: 44px;
    min-height: 44px;
  }
}

@media (width < 440px) {
  .page-actions {
    flex-basis: 100%;
  }

  .page-actions > .mantine-Button-root {
    flex: 1 0 auto;
    padding-inline: 4px;
  }

  .day-picker > :first-child {
    flex-basis: 100%;
  }

  .day-picker > .toggle {
    flex: 1;
    margin-top: 0;
  }
}
