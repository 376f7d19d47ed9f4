@font-face {
  font-family: 'Noto Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/noto-sans-latin-400.woff2') format('woff2');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 500;
  font-display: swap;
  src: url('fonts/noto-sans-latin-500.woff2') format('woff2');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/noto-sans-latin-700.woff2') format('woff2');
}

/* Each colour lists its light value, then its dark one. A switch set to `initial` selects its side, and an
   empty switch drops it. This is light-dark() for web views older than iOS 17.5. */
:root {
  --light: initial;
  --dark: ;
  --background: var(--light, #ffffff) var(--dark, #000000);
  --surface: var(--light, #f5f6f5) var(--dark, #1c1c1c);
  --input: var(--light, #f1f1f1) var(--dark, #222222);
  --border: var(--light, #e0e0e0) var(--dark, #363636);
  --text: var(--light, #101410) var(--dark, #ffffff);
  --secondary: var(--light, #5e655f) var(--dark, #a9afa9);
  --accent: #62c268;
  --on-accent: #06210b;
  --success: var(--light, #1b7230) var(--dark, #7bd681);
  --success-fill: var(--light, #e4f5e6) var(--dark, #15301a);
  --warning: var(--light, #8a5a00) var(--dark, #f5c15a);
  --warning-fill: var(--light, #fff2d6) var(--dark, #382b0e);
  --danger: var(--light, #be2222) var(--dark, #ff8f8f);
  --danger-fill: var(--light, #fde8e8) var(--dark, #401717);
}

:root[data-theme='dark'] {
  --light: ;
  --dark: initial;
}

@media (prefers-color-scheme: dark) {
  :root:not([data-theme='light']) {
    --light: ;
    --dark: initial;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 'Noto Sans', system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

.page {
  max-width: 32.5rem;
  margin: 0 auto;
  padding: 20px 20px 32px;
}

@media (min-width: 48rem) and (min-height: 40rem) {
  .page {
    padding-top: 72px;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 28px;
  font-size: 1.25rem;
  font-weight: 700;
}

h1 {
  margin-bottom: 12px;
  /* The limit keeps a long word on one line of a narrow screen at large text sizes. */
  font-size: min(1.625rem, 13vw);
  line-height: 1.27;
}

h2 {
  margin: 24px 0 8px;
  font-size: 1rem;
}

strong {
  color: var(--text);
}

a {
  color: var(--success);
}

:focus-visible {
  outline: 2px solid var(--success);
  outline-offset: 2px;
}

.lead {
  margin-bottom: 20px;
  color: var(--secondary);
}

.hint {
  color: var(--secondary);
  font-size: 0.8125rem;
  line-height: 1.4;
}

.card {
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.success {
  --tone: var(--success);
  --tone-fill: var(--success-fill);
}

.warning {
  --tone: var(--warning);
  --tone-fill: var(--warning-fill);
}

.danger {
  --tone: var(--danger);
  --tone-fill: var(--danger-fill);
}

.disc {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 22px;
}

.banner {
  display: flex;
  gap: 10px;
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.9375rem;
  line-height: 1.4;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  margin-top: 32px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  color: var(--secondary);
  font-size: 0.8125rem;
}

.footer p {
  width: 100%;
}

.footer a {
  display: flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
}
