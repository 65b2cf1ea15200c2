-- Up Migration

ALTER TABLE alert_templates ADD guide_id uuid REFERENCES guides ON DELETE SET NULL;

-- Rewrites each starter template whose text, in both languages, is still that of migration 0900.
-- `previous_hash` is the SHA-256 of that text. The Spanish is model-written.
UPDATE alert_templates
SET title = starter.title, body = starter.body,
  translations = jsonb_build_object(
    'es', jsonb_build_object('title', starter.spanish_title, 'body', starter.spanish_body)
  ),
  guide_id = (SELECT id FROM guides WHERE guides.title = starter.guide_title LIMIT 1)
FROM (VALUES
  ('c853d62a951d02d5db92e846dd6001bc9643facf0637c089a74cfe34a1907dca', 'Lockdown',
  'Lockdown: violent threat at {{building}}',
  'A violent threat is reported at {{building}}, {{campus}}.
1. Get away if you can do so safely.
2. If you cannot, lock or block the door and turn off the lights.
3. Silence your phone and stay out of sight.
4. Fight only as a last resort.
Do not come to campus. Wait for the all-clear.',
  'Cierre de emergencia: amenaza violenta en {{building}}',
  'Se reporta una amenaza violenta en {{building}}, {{campus}}.
1. Aléjate si puedes hacerlo sin peligro.
2. Si no puedes, cierra con llave o bloquea la puerta y apaga las luces.
3. Silencia tu teléfono y escóndete.
4. Pelea solo como último recurso.
No vengas al campus. Espera el aviso de fin de la alerta.'),

  ('0cc45b3a559eb57684227da7e3115d5eb345e18307c8697ca4cb817704579b9c', NULL,
  'Evacuate {{building}} now',
  'Evacuate {{building}}, {{campus}}.
1. Leave now by the nearest safe exit. Do not use elevators.
2. Go to {{assembly point}}.
3. If you cannot get out, call the public emergency number and say where you are.
Do not go back in until the all-clear.',
  'Evacúa {{building}} ahora',
  'Evacúa {{building}}, {{campus}}.
1. Sal ahora por la salida segura más cercana. No uses los ascensores.
2. Ve hasta {{assembly point}}.
3. Si no puedes salir, llama al número público de emergencias y di dónde estás.
No vuelvas a entrar hasta el aviso de fin de la alerta.'),

  ('827317b103581c339691250e34da640d2ca421834434d722cd28b0932f63fe59', NULL,
  'Shelter in place: hazard near {{building}}',
  'The air outside may be unsafe near {{building}}, {{campus}}.
1. Go into the nearest unaffected building now.
2. Stay in an interior room.
3. Close doors and windows, and turn off fans if you can.
Do not come to campus. Stay inside until the all-clear.',
  'Refúgiate donde estés: peligro cerca de {{building}}',
  'El aire exterior puede ser peligroso cerca de {{building}}, {{campus}}.
1. Entra ahora al edificio no afectado más cercano.
2. Quédate en un cuarto interior.
3. Cierra puertas y ventanas y apaga los ventiladores si puedes.
No vengas al campus. No salgas hasta el aviso de fin de la alerta.'),

  ('88de2b713dc9f9773652e932589da775616e4dee28188539f5873c45403e6ec9', 'Earthquake',
  'Earthquake: drop, cover and hold on',
  'An earthquake is affecting {{campus}}.
1. Drop, cover and hold on until the shaking stops. Expect aftershocks.
2. If your building is damaged, leave by the stairs and go to {{assembly point}}.
3. Outside, stay away from buildings, glass and power lines.
4. Report injuries to the public emergency number.',
  'Terremoto: agáchate, cúbrete y sujétate',
  'Se registra un terremoto en {{campus}}.
1. Agáchate, cúbrete y sujétate hasta que deje de temblar. Puede haber réplicas.
2. Si tu edificio está dañado, sal por las escaleras y ve hasta {{assembly point}}.
3. Afuera, aléjate de edificios, vidrios y cables eléctricos.
4. Si hay heridos, llama al número público de emergencias.'),

  ('26e1b6f9d226afd9c357c17bf5edb367d201bd578af45edba116d2cae8decb2e', 'Severe weather',
  'Severe weather: take shelter now',
  'Dangerous weather is expected at {{campus}} until {{end time}}.
1. Go inside a sturdy building now.
2. Stay in an interior room on the lowest floor, away from windows.
3. If water is rising, move to a higher floor.
4. Never walk or drive through floodwater.',
  'Tiempo severo: refúgiate ahora',
  'Se espera tiempo peligroso en {{campus}} hasta {{end time}}.
1. Entra ahora a un edificio resistente.
2. Quédate en un cuarto interior del piso más bajo, lejos de las ventanas.
3. Si el agua sube, ve a un piso más alto.
4. Nunca camines ni manejes por zonas inundadas.'),

  ('e4f3671ed1fa933c357b8c4a91091c4f9fb36e05623e720767fdc2674e94c55c', NULL,
  'Closed: {{place}}',
  'Closed until {{reopening time}}: {{place}}. Classes and events there are cancelled. Please stay away. We will send an update if this changes.',
  'Cierre: {{place}}',
  'Cierre hasta {{reopening time}}: {{place}}. Se cancelan las clases y los eventos allí. Por favor, no te acerques. Avisaremos si hay cambios.')
) AS starter (previous_hash, guide_title, title, body, spanish_title, spanish_body)
WHERE starter.previous_hash = encode(sha256(convert_to(concat_ws(
  '|', alert_templates.title, alert_templates.body,
  translations #>> '{es,title}', translations #>> '{es,body}'
), 'UTF8')), 'hex');

-- Numbers the later templates of one name, as in "Lockdown (2)". That name can be taken too, hence
-- the loop.
DO $$
BEGIN
  LOOP
    UPDATE alert_templates SET name = format('%s (%s)', name, copy_number)
    FROM (
      SELECT id, row_number() OVER (PARTITION BY lower(name) ORDER BY sort_order) AS copy_number
      FROM alert_templates
    ) AS copies
    WHERE copies.id = alert_templates.id AND copy_number > 1;
    EXIT WHEN NOT FOUND;
  END LOOP;
END $$;
CREATE UNIQUE INDEX alert_templates_name_key ON alert_templates (lower(name));
