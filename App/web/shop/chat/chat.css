.frame.fixed {
  height: 100dvh;
}

.fixed main {
  max-width: 820px;
  min-height: 0;
  padding: 0;
}

.chat {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.chat > .alert {
  margin: 12px 16px 0;
}

/* Reversed, so that it opens at the newest message and stays there as more arrive. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}

.thread {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: end;
  gap: 8px;
  padding: 16px;
}

.bubble {
  display: grid;
  align-self: start;
  gap: 4px;
  max-width: min(84%, 520px);
  padding: 8px 12px 6px;
  border-radius: 16px 16px 16px 4px;
  background: var(--card);
}

.bubble.own {
  align-self: end;
  border-radius: 16px 16px 4px;
  background: var(--accent);
  color: var(--onAccent);
}

.bubble time {
  justify-self: end;
  font-size: 0.75rem;
}

.bubble:not(.own) time,
.bubble blockquote {
  color: var(--secondary);
}

.bubble blockquote {
  padding-left: 8px;
  border-left: 3px solid var(--accent);
  font-size: 0.875rem;
}

.bubble :is(img, video, audio) {
  display: block;
  width: 280px;
  max-width: 100%;
  margin-top: 4px;
  border-radius: 8px;
}

.bubble img {
  height: auto;
  max-height: 360px;
  object-fit: cover;
}

.bubble .file {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}

.composer {
  display: grid;
  gap: 10px;
  padding: 12px 16px;
  background: var(--card);
}

.composer > div {
  display: flex;
  gap: 8px;
}

.composer > div:empty {
  display: none;
}

.sender .field {
  flex: 1;
}

.line {
  align-items: end;
}

.line textarea {
  max-height: 10em;
  field-sizing: content;
}

.drafts {
  overflow-x: auto;
}

.drafts button {
  position: relative;
  flex: none;
}

.drafts img {
  display: block;
  width: 72px;
  height: 72px;
  border-radius: 10px;
  object-fit: cover;
}

.drafts .icon {
  position: absolute;
  top: 4px;
  right: 4px;
  padding: 3px;
  border-radius: 50%;
  background: var(--text);
  color: var(--card);
}

@media (min-width: 860px) {
  .composer {
    margin: 0 16px 24px;
    border-radius: 16px;
  }
}
