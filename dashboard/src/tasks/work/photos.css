.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: flex-start;
}

.thumbnail {
  width: var(--size);
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

.thumbnail > :first-child {
  display: grid;
  place-items: center;
  width: var(--size);
  height: var(--size);
  margin-bottom: 4px;
  border-radius: 8px;
  background: var(--neutralTint);
  color: var(--mutedText);
  object-fit: cover;
}

.photo-stage {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  place-items: center;
  height: 62vh;
  border-radius: 8px;
  background: var(--page);
}

.photo-stage > img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
