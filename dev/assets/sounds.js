const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE_BYTES = 44;
const PEAK_SAMPLE_VALUE = 32_000;
const FADE_DURATION_S = 0.005;

/** Encodes `getSample(timeS)` as a mono 16-bit PCM WAV file at full scale. */
function encodeWav(getSample, durationS) {
  const sampleCount = durationS * SAMPLE_RATE_HZ;
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ)
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);

  const wav = Buffer.alloc(WAV_HEADER_SIZE_BYTES + sampleCount * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount * BYTES_PER_SAMPLE, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_SIZE_BYTES + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round((sample / peak) * PEAK_SAMPLE_VALUE), offset);
  });
  return wav;
}

function getSine(cycleCount) {
  return Math.sin(2 * Math.PI * cycleCount);
}

// The third harmonic makes a tone louder at the same peak level.
function getAlarmWave(cycleCount) {
  return getSine(cycleCount) + getSine(3 * cycleCount) / 3;
}

/** Groups of four alternating beeps, each group followed by a pause. */
function getEmergencySample(timeS) {
  const beepDurationS = 0.2;
  const frequencyHz = [1319, 988, 1319, 988, 0][Math.floor(timeS / beepDurationS) % 5];
  const beepTimeS = timeS % beepDurationS;
  const gain = Math.min(1, Math.min(beepTimeS, beepDurationS - beepTimeS) / FADE_DURATION_S);
  return gain * getAlarmWave(frequencyHz * beepTimeS);
}

/** A sweep over the band where phone speakers are loudest. Whole seconds loop without a click. */
function getSirenSample(timeS) {
  const [centerHz, deviationHz, sweepRateHz] = [1800, 700, 3];
  const cycleOffset = (deviationHz / (2 * Math.PI * sweepRateHz)) * getSine(sweepRateHz * timeS);
  return getAlarmWave(centerHz * timeS + cycleOffset);
}

/** A phrase of struck notes, followed by a pause. */
function getRingtoneSample(timeS) {
  const noteIntervalS = 0.15;
  const noteFrequenciesHz = [659, 831, 988, 1319, 988, 831, 740, 880, 1109, 1480, 1109, 988];
  return noteFrequenciesHz.reduce((sum, frequencyHz, index) => {
    const noteTimeS = Math.max(0, timeS - index * noteIntervalS);
    const gain = Math.min(1, noteTimeS / FADE_DURATION_S) * Math.exp(-9 * noteTimeS);
    const cycleCount = frequencyHz * noteTimeS;
    return sum + gain * (getSine(cycleCount) + getSine(4 * cycleCount) / 6);
  }, 0);
}

/** Returns the WAV files by path. */
export function renderSounds() {
  return {
    'sounds/emergency.wav': encodeWav(getEmergencySample, 3),
    'sounds/ringtone.wav': encodeWav(getRingtoneSample, 3),
    // A notification plays its sound once, so this file repeats the ring.
    'sounds/incoming_call.wav': encodeWav((timeS) => getRingtoneSample(timeS % 3), 12),
    'sounds/siren.wav': encodeWav(getSirenSample, 4),
  };
}
