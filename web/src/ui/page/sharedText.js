export const SHARED_TEXT = {
  en: {
    languageName: 'English',
    map: 'Map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    recenter: 'Recenter map',
    openInMaps: 'Open in maps',
    coordinates: 'Coordinates',
    lowAccuracy: (distance) => `Low accuracy: it may be off by ${distance}.`,
  },
  es: {
    languageName: 'Español',
    map: 'Mapa',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    recenter: 'Centrar el mapa',
    openInMaps: 'Abrir en mapas',
    coordinates: 'Coordenadas',
    lowAccuracy: (distance) => `Precisión baja: puede variar hasta ${distance}.`,
  },
};
