.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
}

.tile {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 14px 16px;
}

.tile:hover {
  border-color: var(--fieldBorder);
}

.tile[aria-pressed='true'] {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}

.tile b {
  display: block;
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}

.small-action {
  margin: 0 -8px -10px;
  padding: 8px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--mutedText);
  font-size: 0.8125rem;
  text-decoration: underline;
  text-underline-offset: 3px;
  cursor: pointer;
}

.small-action:hover {
  background: var(--neutralTint);
}

@media (pointer: coarse) {
  .small-action {
    min-height: 44px;
  }
}
