'use strict';

// The pages work without this script. It makes a second tap do nothing, and a reload send nothing.

const SUBMIT_TIMEOUT_MS = 20_000;

document.addEventListener('submit', event => {
  if (document.querySelector('form[aria-busy]')) {
    event.preventDefault();
    return;
  }
  const form = event.target;
  form.setAttribute('aria-busy', 'true');
  // No event reports that the user stopped the navigation, and a reload would discard the form's values.
  setTimeout(() => form.removeAttribute('aria-busy'), SUBMIT_TIMEOUT_MS);
});

// A page restored from the back-forward cache would otherwise still be busy.
window.addEventListener('pageshow', () => {
  document.querySelector('form[aria-busy]')?.removeAttribute('aria-busy');
});

// Replacing the history entry makes a reload of a form's response a GET.
window.history.replaceState(null, '', window.location.href);
