.actions {
  display: flex;
  flex-wrap: wrap;
  padding: 0 8px;
  border-top: 1px solid var(--line);
}
.actions button {
  padding: 0 8px;
  background: none;
  font-size: 13px;
}
.actions svg,
.chips svg {
  width: 17px;
  height: 17px;
}
.composer {
  padding: 0 8px max(12px, env(safe-area-inset-bottom));
}
.composer .error:not(:empty) {
  margin: 0 4px 8px;
  padding: 8px 12px;
  border-radius: 8px;
  background: #fbecea;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
  max-height: 112px;
  overflow-y: auto;
  padding: 0 4px;
  list-style: none;
}
.chips li {
  display: flex;
  align-items: center;
  max-width: 100%;
  min-height: 44px;
  margin-bottom: 8px;
  padding-inline-start: 12px;
  border-radius: 8px;
  background: var(--fill);
  font-size: 13px;
}
.chips span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
progress {
  flex: none;
  width: 56px;
  margin: 0 12px;
  accent-color: var(--text);
}
.entry {
  display: flex;
  align-items: flex-end;
  padding-inline-end: 4px;
}
.entry textarea {
  max-height: 132px;
  margin-inline-end: 8px;
  border: 0;
  background: var(--fill);
  padding-block: 11px;
}
