.task-filters {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-bottom: 1px solid var(--border);
}

.quick-filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.quick-filters > :first-child {
  flex: 1 1 280px;
}

.more-filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 8px;
}

.table tr > .tick-cell {
  width: 48px;
  padding: 0;
}

/* Above the link that covers the row. */
.tick {
  position: relative;
  z-index: 1;
  display: flex;
  gap: 14px;
  align-items: center;
  height: 44px;
  padding-inline-start: 16px;
  cursor: pointer;
}

.tick > input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
  cursor: inherit;
}

.task-list .table tbody tr:has(:checked) {
  background: var(--primaryTint);
}

.selection-bar {
  position: sticky;
  bottom: 8px;
  z-index: 10;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
  padding: 8px;
  border-color: var(--fieldBorder);
  box-shadow: 0 2px 16px var(--shadow);
}

.selection-bar.is-done {
  flex-wrap: nowrap;
  padding-inline-start: 16px;
  border-color: var(--success);
  background: var(--successTint);
  color: var(--success);
}

.selection-bar.is-done > b {
  flex: 1;
  min-width: 0;
}

.selection-actions {
  display: flex;
  gap: 8px;
  margin-inline-start: auto;
}

@media (width >= 740px) {
  .quick-filters > :last-child {
    display: none;
  }

  .task-list .overdue {
    display: block;
  }
}

@media (width < 740px) {
  .quick-filters > .toggle {
    flex: 1 0 auto;
  }

  .quick-filters > :first-child {
    flex-basis: 100%;
  }

  .more-filters[data-folded='true'] {
    display: none;
  }

  .task-list .table thead .tick-cell {
    display: block;
    width: auto;
  }

  .task-list thead .tick::after {
    content: 'Select all' / '';
  }

  .task-list .table tbody tr {
    grid-template:
      'tick reference status'
      'tick recipient recipient'
      'tick window window'
      'tick agent agent'
      / 24px minmax(0, 1fr) fit-content(60%);
  }

  .task-list .table tbody .tick-cell {
    grid-area: tick;
    margin: -10px -16px;
  }

  .task-list tbody th {
    grid-area: reference;
  }

  .task-list tbody th .note {
    display: none;
  }

  .task-list td:nth-child(3) {
    grid-area: recipient;
  }

  .task-list td:nth-child(4) {
    grid-area: window;
  }

  .task-list td:nth-child(5) {
    display: flex;
    grid-area: agent;
    gap: 8px;
    align-items: baseline;
  }

  .task-list td:nth-child(6) {
    grid-area: status;
  }

  .task-list .chips {
    justify-content: flex-end;
  }

  .selection-actions {
    display: grid;
    flex-basis: 100%;
    grid-template-columns: 1fr 1fr;
  }
}
