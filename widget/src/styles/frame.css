.launcher {
  position: fixed;
  inset-inline-end: 20px;
  bottom: calc(20px + env(safe-area-inset-bottom));
  z-index: 2147483000;
  width: 56px;
  height: 56px;
  padding: 0;
  border-radius: 18px;
  background: var(--brand);
  color: var(--on-brand);
  box-shadow: 0 4px 16px #1f262340;
}
.launcher svg {
  width: 28px;
  height: 28px;
}
.badge {
  position: absolute;
  top: -6px;
  inset-inline-end: -6px;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: #b4453c;
  color: #fff;
  font-size: 12px;
  line-height: 22px;
}
.panel {
  flex-direction: column;
  overflow: hidden;
  padding: 0;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: #fff;
  color: inherit;
}
dialog.panel {
  position: fixed;
  inset: auto auto 88px;
  inset-inline-end: 20px;
  z-index: 2147483000;
  width: 384px;
  height: min(640px, 100dvh - 108px);
  box-shadow: 0 12px 40px #1f262329;
}
dialog[open],
main {
  display: flex;
}
.page {
  position: fixed;
  inset: 0;
  padding: 24px;
  background: var(--fill);
}
.page .panel {
  max-width: 720px;
  height: 100%;
  margin: auto;
}
.header {
  display: flex;
  align-items: center;
  min-height: 64px;
  padding: max(8px, env(safe-area-inset-top)) 0 8px;
  padding-inline: 16px 8px;
  background: var(--brand);
  color: var(--on-brand);
}
.header div {
  flex: 1;
  min-width: 0;
}
.header :focus-visible {
  outline-color: currentcolor;
}
h1 {
  overflow: hidden;
  font-size: 17px;
  font-weight: 650;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.header p {
  font-size: 13px;
}
.banner {
  padding: 8px 16px;
  background: #fef3c7;
  color: #92400e;
  font-size: 13px;
}
@media (max-width: 520px), (max-height: 480px) {
  .page {
    padding: 0;
  }
  .panel {
    border: 0;
    border-radius: 0;
  }
  dialog.panel {
    inset: var(--top, 0) 0 auto;
    width: 100%;
    max-width: none;
    height: var(--height, 100dvh);
    max-height: none;
  }
}
@media print {
  .launcher {
    display: none;
  }
}
