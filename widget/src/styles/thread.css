.scroller {
  flex: 1;
  overflow-y: auto;
  overscroll-behavior: contain;
  padding: 16px;
  background: var(--page);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 3px;
}
.customer {
  align-items: flex-end;
}
.sender,
.note {
  color: var(--muted);
  font-size: 11px;
}
.sender {
  font-weight: 600;
  text-transform: uppercase;
}
.bubble {
  display: grid;
  gap: 8px;
  max-width: 85%;
  padding: 9px 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: #fff;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.bot .bubble {
  border-color: var(--copper);
  background: #f4eee6;
}
.bot .sender {
  color: #7a5c37;
}
.customer .bubble {
  border-color: transparent;
  background: var(--brand);
  color: var(--on-brand);
}
a {
  color: inherit;
}
img,
audio {
  display: block;
  max-width: 100%;
  max-height: 240px;
  border-radius: 8px;
}
.file {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 32px;
}
blockquote {
  padding-inline-start: 8px;
  border-inline-start: 3px solid var(--copper);
  font-size: 13px;
}
.replies {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.replies button {
  border: 1px solid var(--copper);
  background: #fff;
  text-align: start;
}
.stars {
  display: flex;
  align-self: flex-start;
  padding: 2px 6px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: #fff;
  color: #7a5c37;
}
.stars svg {
  width: 30px;
  height: 30px;
  stroke-width: 1.3;
}
.stars :is(:hover, :focus-visible) svg,
.stars button:has(~ :hover, ~ :focus-visible) svg {
  fill: var(--copper);
}
.typing,
.notice {
  color: var(--muted);
  font-size: 13px;
}
.typing {
  font-style: italic;
}
.notice {
  text-align: center;
}
