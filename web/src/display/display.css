@import '@fontsource/public-sans/latin-400.css';
@import '@fontsource/public-sans/latin-600.css';
@import '@fontsource/public-sans/latin-700.css';
@import '../ui/alerts/alerts.css';

/* A display looks the same in both themes. Nothing on it flashes or sounds: people may be hiding. */
body {
  --unit: calc(0.5vw + 0.5vh);

  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  background: var(--ink);
  color: var(--white);
  font-family: 'Public Sans', system-ui, sans-serif;
  line-height: 1.25;
}

h1,
h2,
p {
  margin: 0;
  font-size: 1em;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden;
  font-size: calc(3 * var(--unit) * var(--text-scale, 0.7));
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 2em;
  padding: calc(1.5 * var(--unit)) calc(4 * var(--unit));
  font-size: calc(2.2 * var(--unit));
}

span + span::before {
  margin-right: 0.5em;
  content: '·';
}

.emergency {
  --fill: var(--red);
}

.warning {
  --fill: var(--gold);

  color: var(--ink);
}

.info {
  --fill: var(--navy);
}

.drill {
  --fill: var(--blue);
}

.allClear {
  --fill: var(--green);
}

.cancel {
  --fill: var(--navy);
}

.translations {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 0.8em calc(5 * var(--unit));
}

.panel {
  --step-color: var(--white);
  --on-step-color: var(--fill);

  display: grid;
  flex: 1 0 auto;
  grid-template-rows: auto 1fr;
  gap: 0.6em;
  padding: calc(3 * var(--unit)) calc(4 * var(--unit));
  background: var(--fill);
}

article + article {
  margin-top: calc(0.5 * var(--unit));
}

.panel-heading {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.3em 2em;
  font-size: min(1em, 3 * var(--unit));
}

.panel .translations {
  align-self: center;
}

.panel h2 {
  margin-bottom: 0.4em;
  font-size: 2em;
  line-height: 1.08;
}

.panel a {
  text-decoration: none;
}

.panel .subject {
  margin-bottom: 0.8em;
  font-weight: 600;
}

.banner,
.note,
#lost-contact {
  padding: calc(1.5 * var(--unit)) calc(4 * var(--unit));
  font-size: min(0.7em, 2.6 * var(--unit));
}

.banner {
  display: grid;
  gap: 0.3em;
  background: var(--fill);
  word-break: break-word;
}

.banner h2,
#lost-contact h2 {
  font-size: 1.35em;
}

.note span + span {
  margin-left: 0.5em;
}

#clock {
  display: grid;
  flex: 1 0 auto;
  align-content: center;
  justify-items: center;
  font-size: 0.8em;
}

#clock time {
  font-size: 5.5em;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
  white-space: nowrap;
}

.no-alerts {
  margin-top: 1.8em;
  padding: 0.5em 1em 0.5em 0.6em;
  border-radius: 2em;
  background: var(--navy);
  font-size: 0.75em;
}

#lost-contact {
  color: var(--gold);
}

#lost-contact:only-child {
  flex: 1 0 auto;
  grid-auto-flow: row;
  align-content: center;
  gap: 2em;
  font-size: 0.7em;
  text-align: center;
}

#lost-contact:only-child h2 {
  justify-content: center;
  margin-bottom: 0.2em;
  font-size: 2em;
}

@media (orientation: portrait) {
  .translations {
    grid-auto-flow: row;
    row-gap: 1.5em;
  }
}
