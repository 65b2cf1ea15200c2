export const SPANISH_TEXT = {
  pageTitle: 'Solicitud de ayuda',
  loading: {
    title: 'Abriendo la solicitud…',
    failedTitle: 'No se puede abrir la solicitud',
    failedBody:
      'Revisa tu conexión o pregunta a la central por radio. Esta página sigue intentándolo.',
    retry: 'Reintentar',
  },
  inBuilding: (building) => `En ${building}`,
  nearBuilding: (building) => `Cerca de ${building}`,
  room: (number) => `Salón ${number}`,
  earlierRoom: (building) => `Salón que indicó cuando estaba en ${building}`,
  noLocation: {
    title: 'Sin ubicación',
    body: (campus) =>
      `Su teléfono tiene elegido ${campus}. El mapa aparecerá si envía una ubicación.`,
  },
  position: {
    accuracy: (radius) => `margen de ${radius}`,
    lowAccuracy: (radius) => `precisión baja, margen de ${radius}`,
    unknownAccuracy: 'precisión desconocida',
    age: (duration) => `hace ${duration}`,
  },
  answers: { isHurt: 'Tiene heridas', isHiding: 'Se esconde', isFollowed: 'Le siguen' },
  kinds: {
    silent: 'No puede hablar',
    call: 'Abrió el marcador',
    timer: 'Venció su temporizador',
    escort: 'Pide acompañamiento',
  },
  timerPlan: 'Su plan',
  timerActivities: {
    car: (placeName) =>
      placeName ? `Caminar a su auto, cerca de ${placeName}` : 'Caminar a su auto',
    walk: (placeName) => (placeName ? `Caminar a ${placeName}` : 'Caminar'),
    work: (placeName) => (placeName ? `Trabajar a solas en ${placeName}` : 'Trabajar a solas'),
  },
  accessNeeds: 'Accesibilidad',
  pickupPlace: 'Punto de encuentro',
  destinationPlace: 'Destino',
  name: 'Nombre',
  note: 'Nota',
  messages: 'Mensajes, del más reciente al más antiguo',
  senders: { user: 'Desde su teléfono', staff: 'Central' },
  offline: {
    title: 'Se cortó tu conexión',
    body: 'Esta página no se actualiza hasta que vuelva a conectarse.',
  },
  cancelled: {
    title: 'Cancelada desde su teléfono',
    body: 'Puede que lo tenga otra persona. La ubicación ya no se actualiza. Consulta a la central.',
  },
  deviceDeleted: {
    title: 'Se eliminaron los datos de su app',
    body: 'Ya no envía ubicaciones ni mensajes. Consulta a la central.',
  },
  statusButtons: { enRoute: 'En camino', onScene: 'En el lugar' },
  sending: 'Enviando…',
  sharedStatuses: {
    enRoute: 'Enviado a su teléfono: vas en camino.',
    onScene: 'Enviado a su teléfono: ya llegaste.',
  },
  dispatchStatuses: {
    enRoute: 'Enviado solo a la central: vas en camino.',
    onScene: 'Enviado solo a la central: ya llegaste.',
  },
  statusFailed: {
    title: 'No se confirmó tu estado',
    body: 'Reintenta o avisa a la central por radio.',
  },
  directions: 'Cómo llegar',
  dispatch: 'Central',
  endings: {
    ended: {
      title: 'Este enlace ya terminó',
      body: 'La central cerró la solicitud o retiró el enlace, o pasaron 12 horas. Si sigues atendiéndola, consulta a la central.',
    },
    unknown: {
      title: 'Este enlace no funciona',
      body: 'Puede que esté incompleto. Pide a la central que lo envíe de nuevo.',
    },
  },
};
