/* The app's design tokens (shared/constants), element defaults and the page frame. */

@font-face {
  font-family: Outfit;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/outfit-latin.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f9f7f2;
  --surface: #ffffff;
  --surface-muted: #f0ede5;
  --border: #e4e0d6;
  --control-border: #7c8782;
  --text: #17211e;
  --text-secondary: #56625d;
  --accent: #286655;
  --on-accent: #ffffff;
  --accent-container: #e2efe9;
  --caution: #8a4b08;
  --caution-container: #fbefd9;
  --info: #2c566e;
  --info-container: #e5eef3;
  --danger: #b3261e;
  --landscape: url('landscape-light.svg');
  --target-size: 2.75rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111514;
    --surface: #1a201e;
    --surface-muted: #242c29;
    --border: #2d3633;
    --control-border: #6f7c76;
    --text: #e9eeeb;
    --text-secondary: #a3b0aa;
    --accent: #6cc3a5;
    --on-accent: #0c1f19;
    --accent-container: #1b332b;
    --caution: #f0bc6e;
    --caution-container: #35290f;
    --info: #9cc7df;
    --info-container: #172831;
    --danger: #ff9a90;
    --landscape: url('landscape-dark.svg');
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: min(2rem, 14vw);
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.section-label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}

.stack-tight {
  gap: 8px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.cluster-spread {
  justify-content: space-between;
}

.page {
  max-width: 1160px;
  margin-inline: auto;
  padding: 28px 20px;
}

.page-narrow {
  max-width: 480px;
}

.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.site-header .page {
  padding-block: 10px;
}

.site-header nav {
  flex: 1 0 auto;
  gap: 4px;
}

.brand {
  min-height: var(--target-size);
  margin-right: 12px;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
}

.landscape {
  aspect-ratio: 390 / 230;
  max-width: 440px;
  margin: 8vh auto 0;
  border-radius: 20px 20px 0 0;
  background: var(--landscape) center bottom / cover;
}

.public-label {
  max-width: 480px;
  margin: 12px auto -24px;
  padding-inline: 20px;
  color: var(--accent);
}

@media (max-width: 760px) {
  .site-header nav {
    flex-basis: 100%;
    order: 1;
  }

  .site-header nav .button {
    flex: 1 0 auto;
  }

  .editor-email {
    display: none;
  }
}

@media (max-width: 480px) {
  .landscape {
    max-width: none;
    margin-top: 0;
    border-radius: 0;
  }
}
