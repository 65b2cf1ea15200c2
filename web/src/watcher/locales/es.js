// `name` always starts its sentence, because `unnamedWalker` is capitalized.
export const SPANISH_TEXT = {
  pageTitle: 'Camina con compañía',
  unnamedWalker: 'Tu contacto',
  loading: {
    title: 'Abriendo el recorrido…',
    failedTitle: 'No se puede abrir el recorrido',
    failedBody: 'Revisa tu conexión. Esta página sigue intentándolo.',
    retry: 'Reintentar',
  },
  invitation: {
    title: (name) => `${name} te pide que sigas su recorrido`,
    body: (campus) => `Desde ${campus}. No necesitas aplicación ni cuenta.`,
    follow: 'Mira dónde está hasta que llegue.',
    keepOpen: 'Mantén esta página abierta y el volumen alto.',
    alarm: 'Si su teléfono deja de informar, suena una alarma y verás a quién llamar.',
    accept: 'Aceptar',
    decline: 'Rechazar',
    failedTitle: 'No se confirmó tu respuesta',
    failedBody: 'Revisa tu conexión e inténtalo de nuevo.',
  },
  waiting: {
    title: 'Aceptaste',
    body: (name) =>
      `${name} ya puede elegir un destino. Mantén esta página abierta: el mapa aparece cuando empieza el recorrido.`,
  },
  watching: {
    leave: 'Ya no puedo seguir el recorrido',
    resume: 'Volver a seguirlo',
    leftTitle: 'Dejaste de seguir el recorrido',
    leftBody: (name) =>
      `${name} lo verá en la app, pero quizá no enseguida. Escríbele para asegurarte.`,
  },
  walk: {
    title: (name, destination) =>
      destination ? `${name} camina hacia ${destination}` : `${name} va en camino`,
    destination: 'Destino',
    live: 'En vivo',
    notLive: 'Sin datos',
    distance: 'por recorrer',
    duration: 'para llegar',
    lastUpdate: 'último dato',
    justNow: 'Ahora',
    age: (duration) => `Hace ${duration}`,
    noPosition: 'Aún no ha llegado ninguna ubicación',
    lastPosition: 'Última ubicación conocida',
    readOut: 'Última ubicación conocida. Léela en voz alta:',
  },
  sound: { enabled: 'Con sonido', enable: 'Activar sonido', silence: 'Silenciar' },
  offline: {
    title: 'Se cortó tu conexión',
    body: 'Esta página no se actualiza hasta que vuelva a conectarse. Puede que su teléfono esté bien. Si te preocupa, llama a tu contacto.',
  },
  stoppedReporting: {
    heading: 'Llama a los servicios de emergencia',
    title: 'Su teléfono dejó de informar',
    body: (name, duration) =>
      `${name} no envía su ubicación desde hace ${duration}. Llama a su teléfono. Si no contesta, llama a la policía del campus.`,
  },
  overdue: {
    title: (name) => `${name} lleva retraso`,
    body: 'El recorrido dura mucho más de lo previsto. Llama para saber si está bien.',
  },
  flagged: {
    title: 'Señalado para la central del campus',
    body: 'La central ya puede ver este recorrido, pero quizá aún no lo haya revisado. Llama si te preocupa.',
  },
  flagClosed: {
    title: 'La central del campus cerró el aviso',
    body: 'La central ya no puede ver este recorrido. Llama si aún te preocupa.',
  },
  driving: {
    title: (name) => `${name} se mueve a la velocidad de un vehículo`,
    body: 'Puede que vaya en auto o en autobús. Si no lo esperabas, llama a su teléfono.',
  },
  call: {
    police: 'Llamar a la policía del campus',
    publicNumber: (number) => `Llamar al ${number}`,
    publicNumberNote: (number) =>
      `El ${number} te comunica con el centro de emergencias más cercano a ti. Si estás lejos, llama a la policía del campus.`,
  },
  ended: {
    arrived: { title: 'Llegó', body: 'Tu contacto ya llegó. Gracias por estar pendiente.' },
    cancelled: {
      title: 'Este recorrido terminó.',
      body: 'Se canceló desde el teléfono de tu contacto. Si no lo esperabas, llama a su teléfono.',
    },
    declined: {
      title: 'Invitación rechazada',
      body: 'Este recorrido terminó. Tu contacto puede pedírselo a otra persona.',
    },
    expired: {
      title: 'Este recorrido terminó.',
      body: 'La invitación venció antes de empezar el recorrido. Tu contacto puede enviar otra.',
    },
    contactLost: {
      title: 'Se perdió la comunicación',
      body: 'Este recorrido terminó porque el teléfono de tu contacto dejó de informar. La policía del campus tiene la última ubicación. Si no localizas a tu contacto, llama ahora a la policía del campus.',
    },
    unknown: {
      title: 'Este enlace no funciona',
      body: 'Puede que esté incompleto o sea muy antiguo. Abre el enlace entero o pide uno nuevo.',
    },
  },
};
