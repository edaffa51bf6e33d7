/* Mantine's own styles are in a layer, so these win over them. */

body {
  background: var(--page);
  overflow-wrap: break-word;
}

a:not([class]) {
  color: var(--primary);
}

:where(a, button, main, [role='region']):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.lucide {
  flex: none;
}

.mantine-Button-root {
  min-height: 44px;
  font-size: 0.9375rem;
}

.mantine-Button-root[data-variant='subtle']:disabled {
  background: none;
}

.mantine-Input-input {
  min-height: 44px;
  background: var(--card);
  border-color: var(--fieldBorder);
  color: var(--text);
}

.mantine-Input-input:focus-within {
  border-color: var(--ring, var(--primary));
  box-shadow: 0 0 0 1px var(--ring, var(--primary));
}

.mantine-Input-wrapper[data-error] .mantine-Input-input {
  --ring: var(--danger);

  border-color: var(--danger);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

.mantine-InputWrapper-description {
  margin-top: 4px;
  font-size: 0.8125rem;
  line-height: 1.4;
}

.mantine-Checkbox-input:not(:checked) {
  background: var(--card);
  border-color: var(--fieldBorder);
}

.mantine-Modal-title {
  min-width: 0;
  font-size: 1.1875rem;
  font-weight: 700;
  line-height: 1.3;
}

.mantine-Menu-dropdown,
.mantine-Combobox-dropdown {
  background: var(--card);
  border-color: var(--fieldBorder);
}

.mantine-Menu-item {
  min-height: 44px;
}

.mantine-Menu-item:is(:hover, :focus),
.mantine-Combobox-option:hover {
  background: var(--neutralTint);
}

.mantine-Combobox-options {
  max-height: min(50vh, 480px);
  overflow-y: auto;
}

.mantine-Combobox-option[data-combobox-selected] {
  background: var(--primaryTint);
  color: var(--text);
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.mantine-ComboboxChevron-chevron {
  color: var(--mutedText);
}

.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.note {
  color: var(--mutedText);
  font-size: 0.8125rem;
}

.warning-text {
  color: var(--warning);
  font-weight: 600;
}

.danger-text {
  color: var(--danger);
  font-weight: 600;
}

.overdue {
  font-size: 0.8125rem;
}

.one-line {
  display: block;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.clamped {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  text-align: left;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.chip {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  padding: 2px 10px 2px 8px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--ink);
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 20px;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--tint);
  font-size: 0.9375rem;
}

.notice > .lucide {
  margin-top: 2px;
  color: var(--ink);
}

.notice > div {
  min-width: 0;
}

.notice-title {
  color: var(--ink);
  font-weight: 600;
}

div[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 0s 80ms;
}
