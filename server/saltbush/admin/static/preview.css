/* An article or reminder, set as the app sets it on a 390-point screen. */

.preview {
  position: sticky;
  top: 20px;
}

.preview-screen {
  max-height: calc(100vh - 72px);
  overflow-y: auto;
  padding: 24px 20px;
  border: 1px solid var(--control-border);
  border-radius: 28px;
}

.preview-title {
  font-size: min(2rem, 14vw);
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

.preview-topic {
  color: var(--accent);
}

.preview-summary {
  color: var(--text-secondary);
}

.prose {
  font-size: 1.125rem;
  line-height: 1.45;
}

.prose > * + *,
.prose blockquote > * + * {
  margin-top: 12px;
}

.prose :is(h1, h2, h3, h4, h5, h6) {
  margin-top: 28px;
  font-size: 1.25rem;
  font-weight: 600;
}

.prose :is(h3, h4, h5, h6) {
  font-size: inherit;
}

.prose a {
  font-weight: 600;
}

/* Outfit has no italic, so the app sets emphasis in a heavier weight. */
.prose em {
  font-style: normal;
  font-weight: 500;
}

.prose :is(ul, ol) {
  padding-left: 1.35em;
}

.prose li + li {
  margin-top: 6px;
}

.prose li::marker {
  color: var(--accent);
  font-weight: 600;
}

.prose blockquote {
  padding: 16px;
  border-radius: 16px;
  background: var(--accent-container);
  font-weight: 500;
}

.prose hr {
  border: 0;
  border-top: 1px solid var(--border);
}

@media (max-width: 900px) {
  .preview {
    position: static;
  }

  .preview-screen {
    max-height: none;
  }
}
