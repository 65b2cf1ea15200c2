.request-building {
  fill: var(--emergency);
  stroke: var(--emergency);
}

.request-answers {
  color: var(--emergency);
  font-weight: 600;
}

.request-answers[data-urgent='false'] {
  color: var(--info);
}

.request-last-message {
  display: none;
}

.message-content > .stack {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.position-warning {
  color: var(--warning);
  font-weight: 600;
}

/* The empty log stays rendered, so that a screen reader announces its first message. */
.request-messages:empty {
  position: absolute;
}

.request-messages article {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  white-space: pre-wrap;
}

.request-messages [data-sender='user'] {
  background: var(--background);
}

.request-messages [data-sender='staff'] {
  margin-left: 32px;
}

.status-confirmation {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--success);
  font-size: 0.875rem;
}

.status-confirmation svg {
  flex: none;
}

.button-row.responder-buttons .button {
  flex-basis: 8.5rem;
  min-height: 48px;
}

.responder-buttons [aria-pressed='true'] {
  border-color: var(--success);
  background: var(--successContainer);
  color: var(--success);
}

/* In a phone's browser the log is below the fold, and a running officer does not scroll. */
@media (max-width: 719px) and (max-height: 760px) {
  .request-last-message {
    display: -webkit-box;
    overflow: hidden;
    font-weight: 600;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .map-layout .map-area {
    min-height: 13rem;
  }

  .map-layout .sheet h1 {
    padding: 10px 16px;
  }

  .map-layout .sheet > .stack {
    gap: 6px;
    padding: 8px 16px;
  }
}
