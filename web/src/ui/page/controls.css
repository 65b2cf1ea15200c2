:focus-visible {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}

.button,
.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  box-sizing: border-box;
  border: 1px solid transparent;
  border-radius: 28px;
  background: none;
  font: inherit;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
}

.button {
  min-height: 52px;
  padding: 6px 12px;
  color: var(--primary);
  cursor: pointer;
}

.button small {
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}

.button:active,
.button:disabled,
button.chip:active {
  opacity: 0.7;
}

.button-primary {
  background: var(--primary);
  color: var(--onPrimary);
}

.button-emergency {
  background: var(--red);
  color: var(--white);
}

.button-outlined {
  border-color: var(--outline);
}

.button-text {
  flex: none;
  min-height: 48px;
  padding: 0 12px;
  font-size: 0.875rem;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row .button {
  flex: 1 1 auto;
  padding-inline: 8px;
  font-size: 0.9375rem;
}

.chip {
  position: relative;
  min-height: 36px;
  padding: 4px 14px;
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
}

.chip svg {
  color: var(--tone);
}

button.chip {
  border-color: var(--tone);
  background: var(--tone-container);
  cursor: pointer;
}

/* Extends the touch target to 48 px. */
button.chip::after {
  position: absolute;
  inset: -7px 0;
  content: '';
}

.button svg,
.chip svg,
.notice svg,
.disc {
  flex: none;
}

.disc {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--tone-container);
  color: var(--tone);
}

.disc-large {
  justify-self: center;
  width: 96px;
  height: 96px;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px 12px 12px;
  border-radius: 16px;
  background: var(--tone-container);
}

.notice > svg {
  color: var(--tone);
}

.caption {
  color: var(--secondaryText);
  font-size: 0.875rem;
}

.coordinates {
  display: inline-block;
  font-weight: 600;
  user-select: all;
}

.tone-info {
  --tone: var(--info);
  --tone-container: var(--infoContainer);
}

.tone-success {
  --tone: var(--success);
  --tone-container: var(--successContainer);
}

.tone-warning {
  --tone: var(--warning);
  --tone-container: var(--warningContainer);
}

.tone-emergency {
  --tone: var(--emergency);
  --tone-container: var(--emergencyContainer);
}
