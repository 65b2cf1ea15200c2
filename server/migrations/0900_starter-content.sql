-- Up Migration

-- The district reviews this text before it uses it. The Spanish is model-written.

INSERT INTO alert_templates (name, kind, severity, clery_category, title, body, translations)
SELECT name, kind, severity, clery_category, title, body,
  jsonb_build_object('es', jsonb_build_object('title', spanish_title, 'body', spanish_body))
FROM (VALUES
  ('Lockdown', 'alert', 'emergency', 'emergencyNotification',
  'Lockdown: violent threat at {{building}}',
  'A violent threat is reported at {{building}}. Get away if you can do so safely. If you cannot, lock or block the door, turn off the lights, silence your phone and stay out of sight. Fight only as a last resort. Do not come to campus. Wait for the all-clear.',
  'Cierre de emergencia: amenaza violenta en {{building}}',
  'Se reporta una amenaza violenta en {{building}}. Aléjate si puedes hacerlo sin peligro. Si no puedes, cierra con llave o bloquea la puerta, apaga las luces, silencia tu teléfono y escóndete. Pelea solo como último recurso. No vengas al campus. Espera el aviso de fin de la alerta.'),

  ('Evacuation', 'alert', 'emergency', 'emergencyNotification',
  'Evacuate {{building}} now',
  'Leave {{building}} now by the nearest safe exit and go to {{assembly point}}. Do not use elevators. If you cannot get out, call the public emergency number and say where you are. Do not go back in until the all-clear.',
  'Evacúa {{building}} ahora',
  'Sal de {{building}} ahora por la salida segura más cercana y ve a {{assembly point}}. No uses los ascensores. Si no puedes salir, llama al número público de emergencias y di dónde estás. No vuelvas a entrar hasta el aviso de fin de la alerta.'),

  ('Shelter in place', 'alert', 'emergency', 'emergencyNotification',
  'Shelter in place: hazard near {{building}}',
  'The air outside may be unsafe near {{building}}. Go into the nearest unaffected building now. Stay in an interior room, close doors and windows, and turn off fans if you can. Do not come to campus. Stay inside until the all-clear.',
  'Refúgiate donde estés: peligro cerca de {{building}}',
  'El aire exterior puede ser peligroso cerca de {{building}}. Entra ahora al edificio no afectado más cercano. Quédate en un cuarto interior, cierra puertas y ventanas y apaga los ventiladores si puedes. No vengas al campus. No salgas hasta el aviso de fin de la alerta.'),

  ('Earthquake', 'alert', 'emergency', 'emergencyNotification',
  'Earthquake: drop, cover and hold on',
  'Drop, cover and hold on until the shaking stops. Expect aftershocks. If your building is damaged, leave by the stairs and go to {{assembly point}}. Stay away from buildings, glass and power lines. Report injuries to the public emergency number.',
  'Terremoto: agáchate, cúbrete y sujétate',
  'Agáchate, cúbrete y sujétate hasta que deje de temblar. Puede haber réplicas. Si tu edificio está dañado, sal por las escaleras y ve a {{assembly point}}. Aléjate de edificios, vidrios y cables eléctricos. Si hay heridos, llama al número público de emergencias.'),

  ('Severe weather', 'alert', 'emergency', 'emergencyNotification',
  'Severe weather: take shelter now',
  'Dangerous weather is expected until {{end time}}. Go inside a sturdy building now. Stay in an interior room on the lowest floor, away from windows. If water is rising, move to a higher floor. Never walk or drive through floodwater.',
  'Tiempo severo: refúgiate ahora',
  'Se espera tiempo peligroso hasta {{end time}}. Entra ahora a un edificio resistente. Quédate en un cuarto interior del piso más bajo, lejos de las ventanas. Si el agua sube, ve a un piso más alto. Nunca camines ni manejes por zonas inundadas.'),

  ('Closure', 'alert', 'warning', 'general',
  'Closed: {{building}}',
  '{{building}} is closed until {{reopening time}}. Classes and events there are cancelled. Please stay away. We will send an update if this changes.',
  'Cierre: {{building}}',
  'No habrá acceso a {{building}} hasta {{reopening time}}. Se cancelan las clases y los eventos en ese lugar. Por favor, no te acerques. Avisaremos si hay cambios.'),

  ('Timely warning', 'alert', 'warning', 'timelyWarning',
  'Timely warning: {{crime}} near {{building}}',
  'College police received a report of {{crime}} near {{building}} on {{date and time}}. The threat may be ongoing. Stay alert, use well-lit routes, and ask for a safety escort or start a Friend Walk. If you know anything, call college police or report a tip in Quadlight. A crime is never the victim’s fault.',
  'Aviso de seguridad: delito reportado cerca de {{building}}',
  'La policía del campus recibió el reporte de un delito ({{crime}}) cerca de {{building}}. Fecha y hora: {{date and time}}. La amenaza puede continuar. Mantente alerta, usa rutas iluminadas y pide una escolta de seguridad o que alguien siga tu recorrido. Si sabes algo, llama a la policía del campus o envía un reporte en Quadlight. Un delito nunca es culpa de la víctima.'),

  ('All clear', 'allClear', 'info', 'emergencyNotification',
  'All clear',
  'The danger has passed. You can return to normal activities. Stay out of any area that is still closed, and follow the directions of police and staff.',
  'Fin de la alerta',
  'El peligro ya pasó. Puedes volver a tus actividades normales. No entres a las zonas que sigan cerradas y sigue las indicaciones de la policía y del personal.')
) AS templates (name, kind, severity, clery_category, title, body, spanish_title, spanish_body);

INSERT INTO guides (title, body_markdown, translations)
SELECT title, body,
  jsonb_build_object('es', jsonb_build_object('title', spanish_title, 'bodyMarkdown', spanish_body))
FROM (VALUES
('Lockdown', '## Run, if there is a safe way out
- Leave your things and keep your hands visible.
- Once you are safe, call the public emergency number.

## Hide, if there is not
- Lock or block the door and turn off the lights.
- **Silence your phone** and stay away from doors and windows.
- If you cannot talk, open Emergency in this app and send for help.
- Stay until police reach you or you get the all-clear.

## Fight, only as a last resort
- If your life is in danger, act together and use anything within reach.

## When police arrive
- Show empty hands and follow their orders.',
'Cierre de emergencia', '## Corre, si hay una salida segura
- Deja tus cosas y mantén las manos a la vista.
- Cuando estés a salvo, llama al número público de emergencias.

## Escóndete, si no la hay
- Cierra con llave o bloquea la puerta y apaga las luces.
- **Silencia tu teléfono** y aléjate de puertas y ventanas.
- Si no puedes hablar, abre Emergencia en esta aplicación y pide ayuda.
- Espera a la policía o el aviso de fin de la alerta.

## Pelea, solo como último recurso
- Si tu vida corre peligro, actúa en grupo y usa lo que tengas a mano.

## Cuando llegue la policía
- Muestra las manos vacías y sigue sus órdenes.'),

('Fire', '## Get out
1. Pull the fire alarm and leave by the nearest safe exit. **Do not use elevators.**
2. Feel each door with the back of your hand. If it is hot, go another way.
3. Stay low under smoke, and close doors behind you.
4. Outside, call the public emergency number. Do not go back in.

## If you cannot get out
- Go to an area of refuge, or close the door and cover the gaps.
- Call the public emergency number and say exactly where you are.

## If your clothes catch fire
- Stop, drop, cover your face and roll.',
'Incendio', '## Sal del edificio
1. Activa la alarma y usa la salida segura más cercana. **No uses los ascensores.**
2. Toca cada puerta con el dorso de la mano. Si está caliente, busca otra salida.
3. Avanza por debajo del humo y cierra las puertas al pasar.
4. Afuera, llama al número público de emergencias. No vuelvas a entrar.

## Si no puedes salir
- Ve a un área de refugio, o cierra la puerta y tapa las rendijas.
- Llama al número público de emergencias y di exactamente dónde estás.

## Si tu ropa se prende
- Detente, tírate al suelo, cúbrete la cara y rueda.'),

('Earthquake', '## While the ground shakes
- **Drop** to your hands and knees, **cover** your head and neck under a sturdy table, and **hold on**.
- Do not run outside or stand in a doorway.
- In a wheelchair, lock the wheels and cover your head and neck.
- Outdoors, move away from buildings, trees and power lines.

## Afterward
- Expect aftershocks. Leave a damaged building by the stairs.
- If you are trapped, cover your mouth, send a text and tap on a pipe or wall.
- Near the coast, go to high ground.',
'Terremoto', '## Mientras tiembla
- **Agáchate**, **cúbrete** la cabeza y el cuello bajo una mesa resistente y **sujétate**.
- No corras hacia afuera ni te pares en el marco de una puerta.
- En silla de ruedas, frena las ruedas y cúbrete la cabeza y el cuello.
- Al aire libre, aléjate de edificios, árboles y cables eléctricos.

## Después
- Puede haber réplicas. Si el edificio está dañado, sal por las escaleras.
- Si no puedes salir, cúbrete la boca, envía un mensaje y golpea un tubo o una pared.
- Cerca de la costa, ve a un lugar alto.'),

('Severe weather', '## Tornado or high wind
- Go to an interior room on the lowest floor, away from windows, and cover your head.
- Avoid gyms, auditoriums, portable classrooms and cars.

## Lightning
- When you hear thunder, go indoors. Stay for 30 minutes after the last thunder.

## Flooding
- Move to higher ground. **Never walk or drive through floodwater.**
- Stay away from fallen power lines, and report them to the public emergency number.',
'Tiempo severo', '## Tornado o viento fuerte
- Ve a un cuarto interior del piso más bajo, lejos de las ventanas, y cúbrete la cabeza.
- Evita gimnasios, auditorios, aulas portátiles y autos.

## Rayos
- Si oyes truenos, entra a un edificio. Espera 30 minutos después del último trueno.

## Inundación
- Ve a un lugar más alto. **Nunca camines ni manejes por zonas inundadas.**
- Aléjate de los cables caídos y repórtalos al número público de emergencias.'),

('Medical emergency', '**Call the public emergency number first.** Give the building and room, and follow their instructions. Move the person only to escape danger.

## Unresponsive and not breathing normally
1. Send someone for an AED. The map in this app shows where they are.
2. Push hard and fast in the center of the chest, 100 to 120 times a minute.
3. Turn on the AED and do what it says. If you suspect an opioid overdose, also give naloxone.

## Heavy bleeding
- Press hard on the wound with a cloth until help arrives.

## Seizure
- Clear the space and turn the person on their side. Do not hold them down or put anything in their mouth.',
'Emergencia médica', '**Llama primero al número público de emergencias.** Indica el edificio y el salón, y sigue sus instrucciones. Mueve a la persona solo si corre peligro.

## No responde y no respira con normalidad
1. Pide que alguien traiga un desfibrilador (DEA). El mapa de esta aplicación muestra dónde están.
2. Presiona fuerte y rápido en el centro del pecho, de 100 a 120 veces por minuto.
3. Enciende el DEA y haz lo que indique. Si sospechas una sobredosis de opioides, administra también naloxona.

## Sangrado abundante
- Presiona fuerte la herida con una tela hasta que llegue la ayuda.

## Convulsión
- Despeja el lugar y pon a la persona de lado. No la sujetes ni le pongas nada en la boca.'),

('Assault and stalking support', '**What happened is not your fault.** If you are in danger now, call the public emergency number.

## After an assault
- Go somewhere safe and get medical care, even if you see no injury.
- If you can, wait to wash and keep your clothes in a paper bag. You can have a forensic exam without reporting to police.

## If someone is stalking you
- Save messages, and write down each incident with its date and place.
- Check which people and apps can see your location.

## Your choices
- A confidential counselor or advocate can help you make a safety plan.
- The Title IX office can arrange changes to classes or work. Ask what it keeps private.
- You can report to college or local police now, later or not at all, and ask about a protective order.',
'Apoyo ante agresión y acecho', '**Lo que pasó no es tu culpa.** Si estás en peligro ahora, llama al número público de emergencias.

## Después de una agresión
- Ve a un lugar seguro y busca atención médica, aunque no veas lesiones.
- Si puedes, espera para bañarte y guarda tu ropa en una bolsa de papel. Puedes hacerte un examen forense sin denunciar.

## Si alguien te acecha
- Guarda los mensajes y anota cada incidente con su fecha y lugar.
- Revisa qué personas y aplicaciones pueden ver tu ubicación.

## Tus opciones
- Un servicio confidencial de consejería o de apoyo a víctimas puede ayudarte con un plan de seguridad.
- La oficina del Título IX puede gestionar cambios de clases o de trabajo. Pregunta qué mantiene en privado.
- Puedes denunciar ante la policía del campus o la local ahora, después o nunca, y preguntar por una orden de protección.')
) AS guides (title, body, spanish_title, spanish_body);
