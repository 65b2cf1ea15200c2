/**
 * The reasons that iOS shows in its permission prompts, by language and Info.plist key. The motion
 * prompt never shows, but App Store Connect requires its key because expo-location links Core Motion.
 */
export const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Quadlight shows where you are on campus, and shares it only when you call or send for help, start a Friend Walk or a safety timer, or choose to send it.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'During a Friend Walk, a walk with a safety timer or a help request, Quadlight keeps sharing your location while your screen is locked. It stops when that ends.',
    NSCameraUsageDescription:
      'Quadlight uses the camera to take a photo for a tip, and its light as a flashlight.',
    NSPhotoLibraryUsageDescription: 'Quadlight attaches the photo that you choose to your tip.',
    NSContactsUsageDescription:
      'Quadlight fills in the number or email of the contact that you choose.',
    NSMotionUsageDescription:
      'Quadlight does not read your motion or fitness activity. Maps, Friend Walk and help requests work without it.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Quadlight muestra dónde estás en el campus y solo comparte tu ubicación cuando llamas o pides ayuda, inicias un trayecto acompañado o un temporizador de seguridad, o decides enviarla.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Durante un trayecto acompañado o con temporizador, o una solicitud de ayuda, Quadlight sigue compartiendo tu ubicación con la pantalla bloqueada. Deja de hacerlo al terminar.',
    NSCameraUsageDescription:
      'Quadlight usa la cámara para tomar la foto de un reporte, y su luz como linterna.',
    NSPhotoLibraryUsageDescription: 'Quadlight adjunta a tu reporte la foto que elijas.',
    NSContactsUsageDescription: 'Quadlight completa el número o el correo del contacto que elijas.',
    NSMotionUsageDescription:
      'Quadlight no lee tu movimiento ni tu actividad física. Los mapas, los trayectos acompañados y las solicitudes de ayuda funcionan sin este permiso.',
  },
};
