.task-filters {
  display: grid;
  grid-template-columns: 2fr 1fr 1.25fr 1fr 1fr;
  gap: 8px;
  padding: 16px;
  border-bottom: 1px solid var(--border);
}

@media (width < 1100px) {
  .task-filters {
    grid-template-columns: repeat(auto-fit, minmax(max(150px, 22%), 1fr));
  }

  .task-filters > :first-child {
    grid-column: 1 / -1;
  }
}
