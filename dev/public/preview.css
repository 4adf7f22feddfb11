html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
textarea {
  field-sizing: content;
}
#root,
.preview,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 1;
  max-height: 80vh;
  overflow: auto;
  transform: translateX(-50%);
  border-radius: 0 0 12px 12px;
  padding: 2px 12px;
  background: #17211e;
  color: #e9eeeb;
  color-scheme: dark;
  font:
    14px/1.4 Outfit_400Regular,
    sans-serif;
}
.panel[open] {
  width: 280px;
  padding-bottom: 16px;
}
.panel summary {
  cursor: pointer;
}
.panel fieldset {
  display: grid;
  gap: 8px;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}
.panel legend {
  padding: 0 0 8px;
  color: #6cc3a5;
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel label {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
.panel p {
  margin: 0;
  overflow-wrap: anywhere;
}

@media (min-width: 800px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #d9d8d2;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 96vh);
    overflow: hidden;
    border-radius: 32px;
  }
  .panel {
    position: static;
    transform: none;
    border-radius: 20px;
    padding: 16px 20px;
  }
}
