export const LOCATION_TEXT = {
  en: {
    pageTitle: 'Quadlight',
    title: 'Shared location',
    note: 'This is the position that was shared with you. It does not update.',
    truncated: 'This link was cut short, so the position is less exact. Ask for the whole link.',
    invalidTitle: 'This link has no location',
    invalidBody: 'It may have been cut short. Open the whole link, or ask for it again.',
  },
  es: {
    pageTitle: 'Quadlight',
    title: 'Ubicación compartida',
    note: 'Esta es la ubicación que compartieron contigo. No se actualiza.',
    truncated: 'Este enlace está incompleto y la ubicación es menos exacta. Pide el enlace entero.',
    invalidTitle: 'Este enlace no tiene ubicación',
    invalidBody: 'Puede que esté incompleto. Abre el enlace entero o pídelo de nuevo.',
  },
};
