html {
  scroll-padding-block: 128px;
}

/* Keeps the page still behind a dialog. */
.mantine-Modal-overlay,
[role='dialog'] {
  overflow: auto;
  overscroll-behavior: contain;
}

main.page {
  max-width: 1440px;
  margin: auto;
  padding: 24px 24px 48px;
  outline: none;
}

.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  box-shadow: 0 1px 3px -1px var(--shadow);
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) min(var(--side, 400px), 35%);
  gap: 16px;
  align-items: start;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
  align-items: start;
}

.form-foot {
  position: sticky;
  bottom: 0;
  z-index: 10;
  max-height: 60vh;
  padding: 4px 24px 12px;
  overflow-y: auto;
  box-shadow: 0 -2px 8px -2px var(--shadow);
}

/* These stay in view, so focusing them must not scroll the page. */
:is(.header, .form-foot, .selection-bar) :is(a, button) {
  scroll-margin-block: -128px;
}

.form-foot > .notice {
  margin-block: 12px;
}

.facts {
  display: grid;
  grid-template-columns: 120px minmax(0, 1fr);
  gap: 12px 16px;
  align-items: baseline;
  margin: 0;
}

.facts dt {
  color: var(--mutedText);
  font-size: 0.875rem;
}

.facts dd {
  margin: 0;
}

.rows {
  margin: 0;
  padding: 0;
  outline: none;
  list-style: none;
  font-size: 0.9375rem;
}

.rows > li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.table {
  width: 100%;
  min-width: 640px;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 0.9375rem;
}

.table th,
.table td {
  padding: 12px 8px;
  font-weight: 400;
  text-align: start;
  vertical-align: top;
}

.table tr > :first-child {
  padding-inline-start: 16px;
}

.table thead th {
  color: var(--mutedText);
  font-size: 0.8125rem;
  font-weight: 600;
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

.table tbody tr:has(.row-link):hover {
  background: var(--page);
}

/* For table cells, where there are too many for Group and Stack to be quick. */
.chips,
.lines {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  align-items: center;
}

.lines {
  flex-flow: column;
  align-items: flex-start;
}

.name-link {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

.text-link {
  color: inherit;
  text-decoration: underline 1px var(--border);
  text-underline-offset: 4px;
}

.text-link:hover,
.name-link:hover {
  text-decoration: underline;
}

/* The row's one link takes a click anywhere on the row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

@media (width < 1024px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 740px) {
  main.page {
    padding: 16px 12px 32px;
  }

  .facts {
    grid-template-columns: 92px minmax(0, 1fr);
  }

  .form-foot {
    padding-inline: 12px;
  }

  /* Each row of such a table becomes a small grid, laid out by its page. */
  .stacks-rows :is(.table, thead, thead tr, tbody) {
    display: block;
    min-width: 0;
  }

  .card.stacks-rows > [role='region'] {
    margin-top: 12px;
  }

  .stacks-rows :is(thead th, td:empty) {
    display: none;
  }

  .stacks-rows tbody tr {
    display: grid;
    gap: 4px 8px;
    padding: 10px 16px;
  }

  .stacks-rows .table tbody tr > :is(th, td) {
    padding: 0;
  }
}
