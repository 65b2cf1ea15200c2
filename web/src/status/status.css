/* No font is downloaded, because these pages must load on a congested mobile network. */
@import '../ui/page/controls.css';
@import '../ui/page/base.css';
@import '../ui/alerts/alerts.css';

.emergency {
  --tone: var(--emergency);
  --tone-container: var(--emergencyContainer);
}

.warning {
  --tone: var(--warning);
  --tone-container: var(--warningContainer);
}

.info,
.drill {
  --tone: var(--info);
  --tone-container: var(--infoContainer);
}

.allClear {
  --tone: var(--success);
  --tone-container: var(--successContainer);
}

.cancel,
.expired,
.unknown {
  --tone: var(--secondaryText);
  --tone-container: var(--border);
}

body {
  max-width: 1040px;
  margin: 0 auto;
  padding: 16px;
  font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
}

h1,
h2,
h3 {
  margin: 0;
  font-size: 1rem;
  line-height: 1.2;
}

time {
  display: inline-block;
}

strong {
  font-weight: 600;
}

main,
.columns,
.columns > div {
  display: grid;
  align-content: start;
  gap: 20px;
}

main {
  margin: 20px 0 12px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.button-text {
  max-width: 100%;
}

.home-link {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  color: inherit;
  line-height: 1.2;
  text-decoration: none;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.heading h1 {
  margin-bottom: 4px;
  font-size: 1.5rem;
}

.heading .button {
  border-color: var(--outline);
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

section:not(.card) > h2 {
  margin: 0 4px 8px;
  color: var(--secondaryText);
}

ul.card,
.earlier-alerts ul {
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  outline-offset: -4px;
  color: inherit;
  text-decoration: none;
}

li + li > .row {
  border-top: 1px solid var(--border);
}

.row:hover,
.row:active {
  background: var(--background);
}

.row > div {
  flex: 1;
}

.row svg {
  font-size: 16px;
}

.row .label {
  color: var(--tone);
  font-size: 0.875rem;
}

.phone {
  color: var(--info);
  font-weight: 600;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  padding: 8px 16px;
}

.actions .button {
  flex: 1 1 auto;
}

#no-alerts {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 28px 20px;
  border-color: transparent;
  background: var(--tone-container);
  text-align: center;
}

#no-alerts .disc {
  width: auto;
  height: auto;
  font-size: 40px;
}

#no-alerts h2 {
  font-size: 1.625rem;
}

#app > h2,
#guide > h2 {
  padding: 16px;
  background: var(--gold);
  color: var(--ink);
  font-size: 1.125rem;
}

#app > p {
  padding: 16px 16px 0;
}

#app .actions {
  gap: 8px;
  padding: 16px;
}

.current-alert {
  --step-color: var(--tone);
  --on-step-color: var(--surface);

  display: grid;
  gap: 12px;
  padding: 20px;
  background: var(--tone-container);
}

.current-alert .label {
  color: var(--tone);
}

.current-alert > :is(h1, h2) {
  font-size: 1.5rem;
}

.current-alert > .alert-body {
  font-size: 1.125rem;
}

/* Browsers print no backgrounds. */
@media screen {
  .emergency > .current-alert {
    --tone: var(--white);
    --info: var(--white);
    --on-step-color: var(--red);

    background: var(--red);
    color: var(--white);
  }
}

.emergency > .current-alert > :is(h1, h2) {
  font-size: 1.875rem;
  line-height: 1.15;
}

figure {
  margin: 0;
  font-size: 0.875rem;
}

figure img {
  display: block;
  max-width: 100%;
  max-height: 360px;
  margin-bottom: 8px;
  border-radius: 12px;
}

summary {
  margin-bottom: -12px;
  padding: 13px 0;
  font-weight: 600;
  cursor: pointer;
}

details h3 {
  margin: 12px 0;
  font-size: 1.25rem;
}

.earlier-alerts {
  --step-color: var(--border);
  --on-step-color: var(--text);

  padding: 20px 20px 8px;
}

.earlier-alerts h3 {
  margin-bottom: 12px;
  color: var(--secondaryText);
}

.earlier-alerts ul > li {
  display: grid;
  gap: 4px;
  margin-bottom: 16px;
  padding-left: 16px;
  border-left: 3px solid var(--border);
}

.earlier-alerts .alert-body li {
  font-weight: 400;
}

.prose {
  max-width: 44rem;
  margin: 0 auto;
  padding: 4px 20px 20px;
  line-height: 1.55;
}

.card.prose {
  margin: 0;
}

.prose > * {
  margin-top: 12px;
}

.prose :is(h1, h2, h3) {
  margin-top: 1.4em;
}

.prose h1 {
  margin-top: 20px;
  font-size: 1.625rem;
}

.prose h2,
#guide .prose h1 {
  font-size: 1.25rem;
}

.prose a {
  color: var(--info);
}

.prose pre {
  white-space: pre-wrap;
}

@media (min-width: 860px) {
  .columns {
    grid-template-columns: 1fr 360px;
    gap: 24px;
  }

  .heading h1,
  .emergency > .current-alert > :is(h1, h2) {
    font-size: 2.125rem;
  }
}
