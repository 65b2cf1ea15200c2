.instructions {
  display: grid;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.instructions li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.message-content > .chip {
  justify-self: center;
}

.walk-progress {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
}

.walk-progress div {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column-reverse;
  justify-content: flex-end;
}

.walk-progress dd {
  font-size: 1.375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.2;
}
