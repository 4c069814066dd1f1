.workbench {
  align-items: flex-start;
  background: #39445a;
  box-sizing: border-box;
  color: #f2f5fa;
  display: flex;
  flex-wrap: wrap;
  font:
    13px system-ui,
    sans-serif;
  gap: 40px;
  justify-content: center;
  overflow: auto;
  padding: 28px;
  width: 100%;
}
.phone {
  background: #f4f6fa;
  border-radius: 32px;
  box-shadow: 0 0 0 10px #05070c;
  box-sizing: border-box;
  max-height: calc(100vh - 56px);
  overflow: hidden;
}
@media (prefers-color-scheme: dark) {
  .phone {
    background: #0a0e17;
  }
}
.phone iframe {
  border: 0;
  height: 100%;
  width: 100%;
}
.panel {
  background: #141b29;
  border-radius: 16px;
  box-sizing: border-box;
  color-scheme: dark;
  max-height: calc(100vh - 56px);
  overflow: auto;
  padding: 4px 20px 16px;
  width: 360px;
}
.panel h1 {
  font-size: 17px;
}
.panel fieldset {
  border: 0;
  border-top: 1px solid #28334a;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 12px 0 0;
  padding: 8px 0 0;
}
.panel legend {
  color: #97a3ba;
  font-weight: 600;
  padding: 0 8px 0 0;
}
.panel label {
  align-items: center;
  display: flex;
  justify-content: space-between;
  width: 100%;
}
.panel :is(select, button, input[type='number']) {
  background: #1e2739;
  border: 1px solid #28334a;
  border-radius: 8px;
  box-sizing: border-box;
  color: inherit;
  font: inherit;
  padding: 6px 10px;
}
.panel :is(select, input[type='number']) {
  width: 150px;
}

/* A phone draws no browser focus ring inside a text field. */
input:not(.panel input) {
  outline: none;
}

/* react-native-web ignores thumbColor on a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/*
 * A phone keeps the layout of a covered screen. With `display: none`, FlashList measures its rows
 * as 0 high and mounts hundreds more to fill the screen.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
