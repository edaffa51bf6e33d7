.history {
  margin: 0;
  padding: 0;
  list-style: none;
  font-size: 0.9375rem;
}

.history > li {
  position: relative;
  margin-inline-start: 5px;
  padding: 0 0 16px 20px;
  border-inline-start: 2px solid var(--border);
  line-height: 1.45;
}

.history > li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}

.history > li::before {
  content: '';
  position: absolute;
  inset-inline-start: -7px;
  top: 5px;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 0 0 5px var(--card);
}
