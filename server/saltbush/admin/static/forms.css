/* Fields, filters and the two-column editor. */

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.field > label,
legend {
  font-weight: 600;
}

.control {
  width: 100%;
  min-height: 3rem;
  padding: 10px 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.control:focus-visible {
  outline-offset: -1px;
}

.control[aria-invalid='true'] {
  border: 2px solid var(--danger);
  outline-color: var(--danger);
}

select.control {
  padding-right: 40px;
  background: var(--surface) url('chevron-down.svg') no-repeat right 12px center / 20px;
  appearance: none;
  text-overflow: ellipsis;
}

textarea.control {
  resize: vertical;
}

.code-input {
  font-size: min(1.5rem, 10vw);
  font-weight: 600;
  letter-spacing: 0.2em;
}

.field-help:not(:has(p)) {
  display: none;
}

.field-error {
  display: flex;
  align-items: baseline;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

.field-error .icon {
  translate: 0 4px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(11rem, 100%), 1fr));
  gap: 20px 12px;
}

.choice {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target-size);
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  accent-color: var(--accent);
}

.choice-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
}

.icon-choice {
  position: relative;
  border: 1px solid var(--border);
  color: var(--text-secondary);
}

.icon-choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.icon-choice:has(:checked) {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.source-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 4px;
  padding-block: 12px 8px;
  border-top: 1px solid var(--border);
}

.source-row .field-row {
  row-gap: 8px;
}

.source-row > .button {
  margin-top: 2rem;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.filters .field {
  flex: 1 1 9rem;
}

.filters .field:first-child {
  flex: 3 1 16rem;
}

.filters .button {
  min-height: 3rem;
}

.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 390px;
  align-items: start;
  gap: 20px 28px;
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding-block: 12px;
  border-top: 1px solid var(--border);
  background: var(--background);
}

.action-bar .button-danger {
  margin-left: auto;
}

/* Keeps a focused field clear of the sticky action bar. */
html:has(.action-bar) {
  scroll-padding-bottom: 6rem;
}

@media (max-width: 900px) {
  .editor {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 480px) {
  .action-bar {
    column-gap: 4px;
  }

  .action-bar .button {
    padding-inline: 12px;
  }

  .filters .button {
    flex: 1 0 100%;
  }
}

/* With very large text or a short window, a sticky bar would cover the field being edited. */
@media (max-width: 22em), (max-height: 30em) {
  .action-bar {
    position: static;
  }
}
