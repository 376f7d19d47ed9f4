'use strict';

// The pages work without this script. It makes a second tap do nothing, and a reload send nothing.

document.addEventListener('submit', event => {
  if (document.querySelector('form[aria-busy]')) {
    event.preventDefault();
    return;
  }
  event.target.setAttribute('aria-busy', 'true');
});

// A page restored from the back-forward cache would otherwise still be busy.
window.addEventListener('pageshow', () => {
  document.querySelector('form[aria-busy]')?.removeAttribute('aria-busy');
});

// Replacing the history entry makes a reload of a form's response a GET.
window.history.replaceState(null, '', window.location.href);
