import { execFileSync } from 'node:child_process';

import { parsePattern } from '@/test/support/parsePattern';

import { compileProgram, getSanitizerFlags } from './support/compileProgram';
import { type EngineScript, startPattern, STEP_FRAMES } from './support/EngineScript';
import { getNoteSpans, pairNotes } from './support/notes';

/** Returns `[noteNumber, startMs, endMs]` for each note that the port received. */
function getPortSpans(script: EngineScript, expectedPortIndex = 0) {
  const { portMessages } = script.call('drainQueue').run();
  const messages = portMessages.filter(({ portIndex }) => portIndex === expectedPortIndex);
  return getNoteSpans(pairNotes(messages, ({ hostTime }) => hostTime / 1e6));
}

test('converts frames to host time from the anchor', () => {
  const script = startPattern(parsePattern('36 38')).call('setAnchorFrame', -480).render(12_000);

  expect(getPortSpans(script)).toEqual([
    [36, 10, 72.5],
    [38, 135, 197.5],
  ]);
});

test('keeps a note-off after its note-on when the anchor moves back', () => {
  const script = startPattern(parsePattern('. 36')).render(7000);
  script.call('setAnchorFrame', 4800).render(3000);

  expect(getPortSpans(script)).toEqual([[36, 125, 125]]);
});

test('a port change during a slide sends both note-offs to the old port', () => {
  const script = startPattern(parsePattern('36s 48 50')).render(6100);
  script.call('changePort').render(11_000);

  expect(getPortSpans(script, 0)).toEqual([
    [36, 0, 125],
    [48, 125, 125],
  ]);
  expect(getPortSpans(script, 1)).toEqual([[50, 250, 312.5]]);
});

test.each(['36s 48s', '36 48s 50s', '36 48'])(
  'an overflow with "%s" leaves no note hanging',
  (line) => {
    const stepCount = 400;
    const script = startPattern(parsePattern(line)).call('setMuted', true);
    script.render(stepCount * STEP_FRAMES).call('drainQueue');
    script
      .render(4 * STEP_FRAMES)
      .call('stopPlayback')
      .render(64);

    const spans = getPortSpans(script);
    expect(spans.length).toBeLessThan(stepCount);
    expect(spans.at(-1)![1]).toBe((stepCount + 3) * 125);
  },
);

test('concurrent control, render and MIDI threads pair every note', () => {
  const programPath = compileProgram('threadStress.cpp', getSanitizerFlags('thread'));
  const stdout = execFileSync(programPath, { encoding: 'utf8', timeout: 100_000 });

  const { noteOnCount, noteOffCount } = JSON.parse(stdout);
  expect(noteOnCount).toBeGreaterThanOrEqual(2000);
  expect(noteOffCount).toBe(noteOnCount);
});
