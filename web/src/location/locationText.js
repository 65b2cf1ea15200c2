export const LOCATION_TEXT = {
  en: {
    pageTitle: 'Quadlight',
    title: 'Shared location',
    note: 'This is the position that was shared with you. It does not update.',
    invalidTitle: 'This link has no location',
    invalidBody: 'It may have been cut short. Open the whole link, or ask for it again.',
  },
  es: {
    pageTitle: 'Quadlight',
    title: 'Ubicación compartida',
    note: 'Esta es la ubicación que compartieron contigo. No se actualiza.',
    invalidTitle: 'Este enlace no tiene ubicación',
    invalidBody: 'Puede que esté incompleto. Abre el enlace entero o pídelo de nuevo.',
  },
};
