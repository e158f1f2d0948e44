import { maxBy, range } from 'es-toolkit';

import { instrumentSchema } from '../source/exerciseSource';
import { createToneMp3 } from './mp3Clips';
import { renderBackgroundSound } from './renderBackgroundSound';
import { renderPhrases } from './renderPhrases';
import { applyHighPass, getPeak, getRms, getSampleCount, SAMPLE_RATE } from './signal';

function renderNotes(instrument, notes) {
  return renderPhrases([{ instrument, notes, tempo: 60 }]);
}

function sliceSeconds(samples, startSeconds, endSeconds) {
  return samples.subarray(getSampleCount(startSeconds), getSampleCount(endSeconds));
}

/** Returns the frequency of the lag at which the signal best matches itself, after the attack. */
function measurePitchHz(samples) {
  const window = Array.from(sliceSeconds(samples, 0.45, 0.5));
  const correlations = range(0, 400).map((lag) =>
    window.reduce((sum, sample, index) => sum + sample * (window[index + lag] ?? 0), 0),
  );
  const lags = range(
    correlations.findIndex((correlation) => correlation < 0),
    correlations.length,
  );
  return SAMPLE_RATE / maxBy(lags, (lag) => correlations[lag]);
}

/** Returns the drop in RMS level from the attack to `elapsedSeconds` later, over 0.1 s windows. */
function measureDecayDecibels(samples, elapsedSeconds) {
  const attackRms = getRms(sliceSeconds(samples, 0.05, 0.15));
  const decayedRms = getRms(sliceSeconds(samples, elapsedSeconds + 0.05, elapsedSeconds + 0.15));
  return 20 * Math.log10(attackRms / decayedRms);
}

describe('renderPhrases', () => {
  test.each([
    ['piano', 'A4', 440],
    ['piano', 'F#4', 370],
    ['piano', 'Bb3', 233.1],
    ['glockenspiel', 'C5', 523.3],
    ['xylophone', 'C5', 523.3],
    ['flute', 'C5', 523.3],
    ['clarinet', 'D4', 293.7],
    ['trumpet', 'G4', 392],
    ['tuba', 'A2', 110],
    ['violin', 'A4', 440],
    ['cello', 'D3', 146.8],
    ['guitar', 'G3', 196],
    ['harp', 'C4', 261.6],
    ['organ', 'A4', 440],
  ])('plays %s %s within a quarter tone of %d Hz', async (instrument, pitch, expectedHz) => {
    const pitchHz = measurePitchHz(await renderNotes(instrument, pitch));

    expect(Math.abs(12 * Math.log2(pitchHz / expectedHz))).toBeLessThan(0.5);
  });

  test.each(instrumentSchema.options)(
    'plays %s fortissimo without clipping',
    async (instrument) => {
      const peak = getPeak(await renderNotes(instrument, 'x!ff x/16 x/16'));

      expect(peak).toBeGreaterThan(0.3);
      expect(peak).toBeLessThan(0.9);
    },
  );

  test('lasts as long as its notes at the tempo, plus a margin of 0.1 s', async () => {
    const samples = await renderPhrases([
      { instrument: 'piano', notes: 'C4/2. r | C4/8 C4/8', tempo: 120 },
      { instrument: 'drum', notes: 'x' },
    ]);

    expect(samples.length / SAMPLE_RATE).toBeCloseTo(3.2);
  });

  test('holds a whole note to its end', async () => {
    expect(getRms(sliceSeconds(await renderNotes('flute', 'C5/1'), 3.6, 3.8))).toBeGreaterThan(
      0.04,
    );
  });

  test('decays the triangle by less than 10 dB in its first second', async () => {
    expect(measureDecayDecibels(await renderNotes('triangle', 'x/1'), 1)).toBeLessThan(10);
  });

  test('decays the triangle by 10 to 25 dB in three seconds', async () => {
    const decayDecibels = measureDecayDecibels(await renderNotes('triangle', 'x/1'), 3);

    expect(decayDecibels).toBeGreaterThan(10);
    expect(decayDecibels).toBeLessThan(25);
  });

  test('is silent during a rest', async () => {
    expect(getPeak(sliceSeconds(await renderNotes('cymbals', 'x r x'), 1.05, 2.05))).toBe(0);
  });

  test('fades a held note out instead of cutting it', async () => {
    expect(getPeak(sliceSeconds(await renderNotes('trumpet', 'G4!ff'), 1.049, 1.05))).toBeLessThan(
      0.01,
    );
  });

  test('plays a forte clip 14 dB louder than a piano clip', async () => {
    const ratio =
      getRms(await renderNotes('violin', 'A4!f')) / getRms(await renderNotes('violin', 'A4!p'));

    expect(20 * Math.log10(ratio)).toBeCloseTo(14);
  });

  test('keeps a dynamic for the following notes', async () => {
    const samples = await renderNotes('drum', 'x!pp x');

    expect(getPeak(sliceSeconds(samples, 1.05, 2))).toBe(getPeak(sliceSeconds(samples, 0, 1)));
  });

  test.each(['piano', 'cello', 'tuba'])(
    'keeps C2 of the %s audible without the bass that a phone lacks',
    async (instrument) => {
      const samples = sliceSeconds(await renderNotes(instrument, 'C2'), 0.05, 0.5);

      expect(getRms(applyHighPass(applyHighPass(samples, 400), 400))).toBeGreaterThan(0.015);
    },
  );
});

describe('renderBackgroundSound', () => {
  test('lasts 25.6 s', async () => {
    expect((await renderBackgroundSound()).length / SAMPLE_RATE).toBe(25.6);
  });

  test('is silent where the loop restarts', async () => {
    expect(getPeak((await renderBackgroundSound()).subarray(-320))).toBeLessThan(0.001);
  });
});

describe('createToneMp3', () => {
  test('starts with the frame header of a mono MP3 at 32 kHz and 48 kbit/s', async () => {
    const mp3 = await createToneMp3([{ instrument: 'claves', notes: 'x' }]);

    expect(mp3.subarray(0, 4).toString('hex')).toBe('fffb38c4');
  });
});
