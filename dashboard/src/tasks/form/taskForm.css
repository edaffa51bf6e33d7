.time-fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px 8px;
}

.time-fields > .note {
  grid-column: 1 / -1;
}

/* Takes no height, so that the fields stay still when it comes and goes. */
.last-sender {
  display: flex;
  flex: 1;
  justify-content: flex-end;
  min-width: 0;
  margin-block: -12px;
}

.last-sender > button {
  max-width: 100%;
}

@media (width < 480px) {
  .form-foot button {
    flex: auto;
    padding-inline: 8px;
  }
}
