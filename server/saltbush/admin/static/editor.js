// Enhances the article and reminder forms: live preview, source rows and an unsaved-changes guard.

const PREVIEW_DEBOUNCE_MS = 250;

const form = document.querySelector('#content-form');
const preview = document.querySelector('#preview');
const previewError = document.querySelector('#preview-error');

let hasUnsavedChanges = form.hasAttribute('data-unsaved');
let isSubmitting = false;
let previewTimer;
let latestPreviewRequest;

async function fetchPreviewHtml() {
  const response = await fetch(form.dataset.previewUrl, {
    method: 'POST',
    body: new URLSearchParams(new FormData(form)),
  });
  return response.ok ? response.text() : null;
}

async function refreshPreview() {
  const request = fetchPreviewHtml().catch(() => null);
  latestPreviewRequest = request;
  const html = await request;
  if (request !== latestPreviewRequest) return;
  previewError.hidden = html !== null;
  if (html !== null) preview.innerHTML = html;
}

function handleChange() {
  hasUnsavedChanges = true;
  clearTimeout(previewTimer);
  previewTimer = setTimeout(refreshPreview, PREVIEW_DEBOUNCE_MS);
}

function addSourceRow() {
  const sourceList = form.querySelector('#sources');
  const rowHtml = form.querySelector('#source-template').innerHTML;
  const index = Number(sourceList.dataset.nextIndex);
  sourceList.dataset.nextIndex = index + 1;
  sourceList.insertAdjacentHTML('beforeend', rowHtml.replaceAll('__index__', index));
  sourceList.lastElementChild.querySelector('input').focus();
}

function removeSourceRow(row) {
  row.remove();
  form.querySelector('[data-add-source]').focus();
  handleChange();
}

form.addEventListener('input', handleChange);

form.addEventListener('click', ({ target }) => {
  if (target.closest('[data-add-source]')) addSourceRow();
  if (target.closest('[data-remove-source]')) removeSourceRow(target.closest('.source-row'));
});

form.addEventListener('submit', (event) => {
  // The second click of a double click would create the item twice.
  if (isSubmitting) event.preventDefault();
  isSubmitting = true;
});

window.addEventListener('pageshow', () => {
  isSubmitting = false;
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges && !isSubmitting) event.preventDefault();
});
