/* Buttons, cards, banners, badges and list rows. */

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target-size);
  min-height: var(--target-size);
  padding: 8px 20px;
  border: 1px solid var(--control-border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--surface-muted);
}

.button:active {
  scale: 0.97;
}

.button-quiet {
  padding-inline: 12px;
  border-color: transparent;
  background: none;
  color: var(--text-secondary);
}

.button-primary,
.button-primary:hover {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.button-danger {
  color: var(--danger);
}

.button[aria-current] {
  background: var(--accent-container);
  color: var(--accent);
}

.back-link {
  justify-self: start;
  margin: -12px 0 -12px -16px;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 120ms;
  }
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.tone-accent {
  background: var(--accent-container);
  color: var(--accent);
}

.tone-caution {
  background: var(--caution-container);
  color: var(--caution);
}

.tone-info {
  background: var(--info-container);
  color: var(--info);
}

.tone-muted {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.banner {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
}

.banner > .icon {
  margin-top: 2px;
}

.banner > div {
  flex: 1;
}

.banner a {
  color: inherit;
}

.error-list {
  padding: 0;
  list-style: none;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

.tile {
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: 12px;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.1;
}

.tile small {
  font-size: 0.75rem;
  font-weight: 600;
  text-transform: uppercase;
}

.item-list {
  overflow: hidden;
  padding: 0;
  list-style: none;
}

.item-list li + li {
  border-top: 1px solid var(--border);
}

.item-row {
  display: flex;
  align-items: center;
  gap: 16px;
  color: inherit;
  text-decoration: none;
}

a.item-row {
  padding: 12px 20px;
  outline-offset: -3px;
}

a.item-row:hover {
  background: var(--background);
}

.item-row > .cluster {
  flex: 1;
}

.item-text {
  flex: 1 1 14rem;
}

.empty-state {
  justify-items: center;
  padding-block: 48px;
  text-align: center;
}

.text-values {
  display: grid;
  gap: 2px;
  white-space: pre-line;
}

.text-values dt {
  font-weight: 600;
}

.text-values dd {
  margin-bottom: 10px;
}

@media (max-width: 480px) {
  .card:not(.item-list),
  a.item-row {
    padding-inline: 16px;
  }

  a.item-row > .icon {
    display: none;
  }
}

/* With very large text on a phone, decoration gives way so that words stay whole. */
@media (max-width: 16em) {
  .item-row > .tile,
  .item-row > img,
  .banner > .icon {
    display: none;
  }
}
