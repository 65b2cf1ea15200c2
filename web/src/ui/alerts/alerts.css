/* What the status page and the display share. Sizes are in em, so that the display can scale them. */

[hidden] {
  display: none !important;
}

svg {
  flex: none;
  width: 1.5em;
  height: 1.5em;
  fill: currentColor;
}

.icon-line {
  display: flex;
  align-items: center;
  gap: 0.5em;
}

.label {
  font-weight: 600;
}

.alert-body,
.alert-body ol {
  display: grid;
  gap: 0.6em;
  margin: 0;
  padding: 0;
  list-style: none;
  white-space: pre-line;
}

.alert-body a {
  color: inherit;
  word-break: break-word;
}

.alert-body li {
  position: relative;
  padding: 0.1em 0 0.1em 2.2em;
  font-weight: 600;
}

.alert-body li::before {
  position: absolute;
  top: 0;
  left: 0;
  width: 2em;
  border-radius: 50%;
  background: var(--step-color);
  color: var(--on-step-color);
  font-size: 0.8em;
  font-weight: 700;
  line-height: 2;
  text-align: center;
  content: attr(value);
}
