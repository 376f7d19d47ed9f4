@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  text-size-adjust: var(--font-scale);
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
/* A phone draws no focus ring; the app's inputs draw their own border. */
input,
textarea {
  outline: none;
}

.system-bars {
  display: none;
}
.notch .system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: block;
  width: 100%;
  height: 100%;
  font: 15px NotoSans-Bold;
  fill: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
  text-size-adjust: 100%;
}
/* A page cannot set env(), so this overrides the element that measures it. */
.notch body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.web-view,
.pdf-view {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}
.pdf-view {
  display: grid;
  gap: 10px;
  align-content: safe center;
  overflow: auto;
}
.pdf-view canvas {
  width: 100%;
}

.calendar {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  place-items: center;
  color: CanvasText;
  font: 17px NotoSans-Regular;
  text-size-adjust: 100%;
}
.calendar strong {
  grid-column: span 5;
  justify-self: start;
  padding-left: 10px;
  font: 17px NotoSans-Bold;
}
.calendar small {
  padding: 4px 0;
  color: light-dark(#5e655f, #a9afa9);
  font-size: 12px;
  text-transform: uppercase;
}
.calendar button {
  width: 100%;
  max-width: 44px;
  aspect-ratio: 1;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.calendar button:not([value]) {
  font-size: 28px;
}
.calendar button:disabled {
  opacity: 0.3;
  cursor: default;
}
.calendar button[aria-pressed='true'] {
  background: var(--accent);
  color: Canvas;
  font-family: NotoSans-Bold;
}

.picker {
  width: 100%;
  margin-bottom: 42px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  font: 16px NotoSans-Regular;
  text-align: center;
}
.picker::backdrop {
  background: rgb(0 0 0 / 50%);
}
.picker h2 {
  margin: 14px;
  font: 14px NotoSans-Bold;
}
.picker p {
  margin: 0 14px 14px;
  font-size: 13px;
}
.picker button,
.picker label {
  position: relative;
  display: block;
  width: 100%;
  padding: 16px 0;
  border: 0;
  border-top: 1px solid light-dark(#e0e0e0, #363636);
  background: none;
  color: light-dark(#1d5fc2, #8ab8ff);
  font: inherit;
  cursor: pointer;
}
.picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
