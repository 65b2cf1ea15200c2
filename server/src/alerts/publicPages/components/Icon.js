import { html } from 'htm/preact';
import { readFileSync } from 'node:fs';

// Material Design icons. The first seven keys are the appearances of describeThread.
const MDI_NAMES = {
  emergency: 'alert-octagon',
  warning: 'alert',
  info: 'information',
  drill: 'bullhorn',
  allClear: 'check-circle',
  cancel: 'close-circle',
  expired: 'clock-outline',
  unknown: 'help',
  location: 'map-marker',
  phone: 'phone',
  next: 'chevron-right',
};

// Each file is an <svg> whose id is "mdi-" and its name.
const DEFINITIONS = Object.values(MDI_NAMES)
  .map((name) => readFileSync(new URL(import.meta.resolve(`@mdi/svg/svg/${name}.svg`)), 'utf8'))
  .join('');

/** Defines each icon once for the page, to keep the page small. */
export function IconDefinitions() {
  return html`<div hidden dangerouslySetInnerHTML=${{ __html: DEFINITIONS }}></div>`;
}

export function Icon({ name }) {
  return html`<svg aria-hidden="true"><use href="#mdi-${MDI_NAMES[name]}" /></svg>`;
}
