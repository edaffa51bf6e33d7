.availability-change {
  display: grid;
  grid-template-columns: 84px minmax(0, 1fr);
  gap: 12px;
  place-items: start;
}
