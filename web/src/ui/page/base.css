body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 'Public Sans',
    system-ui,
    sans-serif;
  /* The equivalent of `overflow-wrap: anywhere`, which Safari lacks before 15.4. */
  word-break: break-word;
}

h1,
p,
ul,
dl,
dd {
  margin: 0;
}

.stack {
  display: grid;
  gap: 12px;
}

.page-bar {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 2px 2px 2px 6px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  font-weight: 600;
}

.page-bar img {
  border-radius: 50%;
}

.page-bar > span {
  flex: 1;
  line-height: 1.2;
}
