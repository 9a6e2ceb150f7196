/* Important here outranks even the host page's important rules. */
:host {
  all: initial !important;
}
.root {
  --brand: #3d4743;
  --on-brand: #fff;
  --text: #1f2623;
  --muted: #626c67;
  --page: #f7f8f7;
  --fill: #eef0ef;
  --line: #e3e6e4;
  --copper: #c19a6b;
  color: var(--text);
  color-scheme: light;
  font:
    15px/1.45 system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}
svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 4px 16px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button[aria-disabled='true'] {
  opacity: 0.5;
  cursor: default;
}
.icon {
  flex: none;
  width: 44px;
  padding: 0;
  background: none;
}
.primary {
  background: var(--brand);
  color: var(--on-brand);
}
.primary:focus-visible,
.launcher:focus-visible {
  outline-offset: 2px;
}
.quiet {
  align-self: center;
  background: none;
  color: var(--muted);
  font-size: 13px;
}
/* Under 16px, iOS zooms the page on focus. */
input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid #8b948f;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  font-size: 16px;
  font-weight: 400;
  line-height: 22px;
  resize: none;
}
::placeholder {
  color: var(--muted);
}
[aria-invalid='true'] {
  border-color: #b4453c;
}
.error {
  color: #b4453c;
  font-size: 13px;
}
.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: #fff;
}
h2 {
  font-size: 15px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
label {
  display: grid;
  gap: 4px;
  font-size: 13px;
  font-weight: 500;
}
.buttons {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}
