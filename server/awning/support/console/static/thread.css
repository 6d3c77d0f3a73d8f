.conversation {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.thread-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-bottom: var(--border);
  background: var(--card);
}

.thread-title {
  display: grid;
  flex: 1 1 180px;
  gap: 2px;
}

.thread-header select {
  max-width: 160px;
}

/* column-reverse starts the scroll position at the newest message and keeps it there. */
.timeline {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 16px;
  overflow-y: auto;
}

.timeline,
.context {
  outline-offset: -2px;
}

.timeline ol {
  display: grid;
  gap: 12px;
  margin-bottom: auto;
}

.event {
  color: var(--secondary);
  font-size: 13px;
  text-align: center;
}

.bubble {
  display: grid;
  gap: 4px;
  justify-self: start;
  max-width: min(82%, 560px);
  padding: 10px 12px;
  border: var(--border);
  border-radius: 16px 16px 16px 4px;
  background: var(--card);
}

.bubble.reply,
.bubble.note {
  justify-self: end;
  border-color: transparent;
  border-radius: 16px 16px 4px;
}

.bubble.reply {
  background: var(--brand);
  color: var(--on-brand);
}

.bubble.note,
.composer:has(#note-mode:checked) {
  background: var(--warning-tint);
}

.bubble img {
  display: block;
  max-width: 100%;
  height: 200px;
  border-radius: 12px;
  object-fit: cover;
}

.byline {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
}

.reply .byline {
  color: inherit;
}

.note .byline {
  color: var(--warning);
}

.attachment {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 13px;
  font-weight: 600;
}

.attachment summary {
  cursor: pointer;
}

.attachment .facts {
  margin-top: 8px;
}

.composer {
  gap: 8px;
  padding: 12px 16px;
  border-top: var(--border);
  background: var(--card);
}

.composer-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.composer-actions > :not(button) {
  flex: 1 1 120px;
  font-size: 13px;
}

.composer:has(#note-mode:checked) .reply-only,
.composer:has(#reply-mode:checked) .note-only {
  display: none;
}

.context {
  flex: 0 0 320px;
  padding: 16px;
  border-left: var(--border);
  overflow-y: auto;
}

@media (width < 1100px) {
  .workspace:has(.conversation) .inbox {
    display: none;
  }
}

@media (width < 768px) {
  .timeline {
    flex: none;
    max-height: 60dvh;
  }
}
