// A destination is `{lat, lng, label}`. One that was chosen by a tap on the map has no label.

export function formatDestinationTitle({ label }, t) {
  return label ? t('walk.destination.toBuilding', { label }) : t('walk.destination.toPin');
}

export function createDestinationMarker({ lat, lng }, t) {
  return { id: 'destination', kind: 'destination', lat, lng, label: t('walk.destination.marker') };
}
