-- Up Migration

ALTER TABLE district ADD alarm_words text[] NOT NULL DEFAULT ARRAY[
  'gun', 'handgun', 'shotgun', 'gunman', 'gunshot', 'gunfire', 'firearm', 'rifle', 'pistol',
  'weapon', 'armed', 'shoot', 'shooter', 'shooting', 'shots fired', 'been shot', 'knife', 'knives',
  'stabbed', 'stabbing', 'bomb', 'explosive', 'hostage', 'kill', 'suicide', 'suicidal', 'overdose',
  'rape', 'raped', 'kidnapped', 'unconscious', 'not breathing',
  'arma', 'armado', 'armada', 'pistola', 'escopeta', 'fusil', 'tiroteo', 'balacera', 'balazo',
  'disparo', 'disparar', 'disparando', 'tirador', 'cuchillo', 'navaja', 'apuñalado', 'apuñalada',
  'bomba', 'explosivo', 'rehén', 'matar', 'matarme', 'suicidio', 'suicidarme', 'sobredosis',
  'violación', 'secuestro', 'inconsciente', 'no respira'
];

-- `alarmed_at` is set from the arrival of an alarm word until a dispatcher acknowledges it, so an
-- anonymous tip keeps no exact time afterwards. `has_chat` tells the phone to fetch its chat.
ALTER TABLE tips
  ADD alarmed_at timestamptz(3),
  ADD has_chat boolean NOT NULL DEFAULT false;
CREATE INDEX ON tips (alarmed_at) WHERE alarmed_at IS NOT NULL;

ALTER TABLE conversations ADD alarmed_at timestamptz(3);
CREATE INDEX ON conversations (alarmed_at) WHERE alarmed_at IS NOT NULL;
