.skip-link {
  position: absolute;
  top: 8px;
  left: 8px;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 24px;
  padding: 8px 16px;
  background: var(--gradient);
}

.top-bar a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--on-gradient);
  font-weight: 500;
  white-space: nowrap;
}

.top-bar :focus-visible {
  outline-color: var(--on-gradient);
}

.top-bar .brand {
  font-size: 19px;
  font-weight: 700;
}

.top-bar nav {
  display: flex;
  flex-grow: 1;
  gap: 24px;
}

.workspace {
  display: flex;
  flex: 1;
  min-height: 0;
}

.inbox {
  display: flex;
  flex: 0 0 340px;
  flex-direction: column;
  border-right: var(--border);
  background: var(--card);
}

.inbox form {
  display: grid;
  padding: 16px 16px 8px;
}

.thread-list {
  overflow-y: auto;
}

.thread-list .chips,
.list-heading {
  padding: 4px 16px 8px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  position: relative;
  padding: 8px 12px;
  border: var(--border);
  border-radius: 999px;
  background: var(--card);
  color: var(--text);
  font-size: 13px;
  font-weight: 500;
  cursor: pointer;
}

.chip input {
  position: absolute;
  inset: 0;
  min-height: 0;
  border: 0;
  border-radius: inherit;
  background: none;
  appearance: none;
  width: 100%;
  height: 100%;
  cursor: inherit;
}

.chip[aria-current],
.chip:has(:checked) {
  background: var(--text);
  color: var(--card);
}

.thread-link {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border-top: var(--border);
  color: inherit;
  outline-offset: -2px;
}

.thread-link strong {
  font-weight: 600;
}

.thread-link:hover {
  background: var(--screen);
}

.thread-link[aria-current] {
  background: var(--brand-tint);
}

.unread {
  flex: 0 0 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--brand);
}

.pill {
  flex-shrink: 0;
  padding: 3px 8px;
  border-radius: 999px;
  background: var(--secondary-tint);
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
}

.pill.open,
.pill.pending {
  background: var(--warning-tint);
  color: var(--warning);
}

.pill.waiting {
  background: var(--info-tint);
  color: var(--info);
}

.pill.resolved,
.pill.done {
  background: var(--success-tint);
  color: var(--success);
}

.empty {
  padding: 48px 16px;
  border-top: var(--border);
  text-align: center;
}

.overview {
  flex: 1;
  gap: 16px;
  padding: 24px 16px;
  overflow-y: auto;
  align-items: center;
}

.overview > * {
  width: min(100%, 640px);
}

.statistics {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
}

.statistics dd {
  font-size: 24px;
  font-weight: 600;
}

@media (width < 768px) {
  .workspace {
    display: block;
    overflow-y: auto;
  }
}
