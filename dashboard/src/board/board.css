.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.tile {
  display: flex;
  flex: 1 1 150px;
  gap: 8px;
  align-items: center;
  padding: 8px 12px;
  color: var(--mutedText);
  font-size: 0.875rem;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.tile:hover {
  border-color: var(--fieldBorder);
}

.tile[aria-pressed='true'] {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}

.tile > .lucide {
  padding: 8px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--ink);
}

.tile b {
  color: var(--text);
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
}

.day-total {
  min-width: 240px;
  margin-inline-start: 12px;
  font-size: 0.875rem;
}

.count {
  padding: 0 10px;
  border-radius: 12px;
  background: var(--neutralTint);
  font-size: 0.875rem;
  line-height: 24px;
}

.board .table :is(th, td) {
  padding-block: 3px;
  font-size: 0.875rem;
  line-height: 1.35;
  vertical-align: middle;
}

.board .table thead th {
  height: 32px;
  font-size: 0.8125rem;
}

.board tbody tr {
  height: 47px;
}

.board-foot {
  padding: 12px 16px;
  border-top: 1px solid var(--border);
}

.availability {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--mutedText);
  cursor: pointer;
}

.icon-button:hover {
  background: var(--neutralTint);
}

.progress-link {
  display: block;
  padding-block: 4px;
  color: inherit;
  text-decoration: none;
}

.progress-link:hover {
  text-decoration: underline;
}

.progress-link > .danger-text {
  white-space: nowrap;
}

.progress-bar {
  display: flex;
  height: 6px;
  margin-top: 4px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--border);
}

.present-stop {
  color: var(--primary);
}

.unassigned-task {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 0 8px;
  align-items: center;
}

.unassigned-task > a {
  grid-column: 1 / -1;
}

.task-to-check {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  gap: 8px 24px;
  content-visibility: auto;
  contain-intrinsic-height: auto 128px;
  overflow-clip-margin: 4px;
  overflow-wrap: anywhere;
}

.problem-with-photos {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  justify-content: space-between;
}

.columns.board-columns {
  --side: 288px;
}

@media (pointer: coarse) {
  .icon-button {
    width: 44px;
    height: 44px;
  }
}

@media (width < 1240px) {
  .columns.board-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

/* Two short lines, like the other cells, whatever the width of the time. */
@media (width >= 740px) {
  .availability > .chips {
    display: grid;
    gap: 0;
  }

  .availability .chip:first-child {
    padding: 0;
    background: none;
    font-size: inherit;
  }
}

@media (width < 900px) {
  .tile {
    flex-basis: 100px;
    justify-content: center;
    min-height: 44px;
    padding: 4px;
  }

  .tile > .lucide {
    display: none;
  }
}

@media (width < 740px) {
  .day-total {
    flex-basis: 100%;
    min-width: 0;
    margin: 0;
  }

  .board .table tbody tr {
    grid-template-columns: minmax(0, 1fr) fit-content(64%);
    align-items: center;
    height: auto;
  }

  .task-to-check {
    grid-template-columns: minmax(0, 1fr);
  }

  .board td:nth-child(n + 3) {
    grid-column: 1 / -1;
  }
}
