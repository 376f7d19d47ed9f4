@import '../browser/fonts.css';

:root {
  color-scheme: light dark;
  --secondary-text: light-dark(#5e655f, #a9afa9);
}
body {
  margin: 0;
  background: light-dark(#e9ece9, #151715);
  font: 14px/20px NotoSans-Regular;
}

/* On a phone the app fills the viewport, and the controls follow below it. */
iframe {
  display: block;
  width: 100%;
  height: 100dvh;
  border: 0;
}
aside {
  flex: 0 1 580px;
  padding: 20px;
  columns: 250px;
}
h1 {
  margin: 0 0 16px;
  column-span: all;
  font: 20px NotoSans-Bold;
}
h2 {
  margin: 0;
  padding: 12px 14px 8px;
  font: 14px NotoSans-Bold;
}
section {
  margin-bottom: 14px;
  overflow: hidden;
  border-radius: 12px;
  background: light-dark(#fff, #242624);
  break-inside: avoid;
}
section > :not(h2) {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin: 0;
  padding: 12px 14px;
  border: 0;
  border-top: 1px solid light-dark(#e9ece9, #363636);
  background: none;
  font: inherit;
  text-align: left;
  text-decoration: none;
  overflow-wrap: anywhere;
}
.message > * {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  text-decoration: none;
}
.message > button {
  margin-top: 6px;
  text-decoration: underline;
}
section > :is(button, a),
.message > :is(button, a) {
  color: light-dark(#1b7230, #7bd681);
  cursor: pointer;
}
section > :is(button, a, label):hover {
  background: light-dark(#f5f6f5, #2e2e2e);
}
p,
small {
  display: block;
  color: var(--secondary-text);
  white-space: pre-wrap;
}
input {
  float: right;
  width: 18px;
  height: 18px;
  margin: 1px 0;
  accent-color: #1b7230;
}

@media (min-width: 601px) {
  #root {
    display: flex;
    gap: 12px;
    align-items: flex-start;
    justify-content: center;
  }
  main {
    position: sticky;
    top: 0;
    padding: 16px 0 0 16px;
  }
  iframe {
    width: 390px;
    height: clamp(568px, 100dvh - 48px, 844px);
    border: 8px solid light-dark(#1c1c1c, #4a4d4a);
    border-radius: 52px;
  }
}
