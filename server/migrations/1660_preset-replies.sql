-- Up Migration

CREATE TABLE preset_replies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  body text NOT NULL,
  translations jsonb NOT NULL
);

INSERT INTO preset_replies (body, translations)
SELECT body, jsonb_build_object('es', jsonb_build_object('body', spanish_body))
FROM (
  VALUES
    ('Where exactly are you? Tell me the building, floor and room.',
     '¿Dónde estás exactamente? Dime el edificio, el piso y el salón.'),
    ('What is happening? Answer only if it is safe to.',
     '¿Qué está pasando? Responde solo si es seguro hacerlo.'),
    ('Is anyone hurt?', '¿Hay alguien herido?'),
    ('How many people are with you?', '¿Cuántas personas están contigo?'),
    ('Stay where you are if it is safe, and keep your phone silent.',
     'Quédate donde estás si es seguro y mantén tu teléfono en silencio.'),
    ('Are you safe now?', '¿Estás a salvo ahora?')
) AS starter (body, spanish_body);
