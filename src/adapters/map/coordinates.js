export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}
