// A destination is `{lat, lng, label, building}`. The last two are null for a tap on open ground.

export function formatDestinationTitle({ label }, t) {
  return label ? t('walk.destination.toBuilding', { label }) : t('walk.destination.toPin');
}

export function createDestinationMarker({ lat, lng }, t) {
  return { id: 'destination', kind: 'destination', lat, lng, label: t('walk.destination.marker') };
}
