import { act, fireEvent } from '@testing-library/react-native';

import { FakeAudioUnit } from '@/dev/fakes/FakeAudioUnit';
import { MIN_VIEW_SIZE } from '@/dev/host/ResizeHandle';
import {
  enterNote,
  expectFirstStep,
  getInstance,
  HOST_VIEW_SIZE,
  pressInInstance,
  renderHost,
} from '@/test/plugin/support/renderHost';
import { advanceTime, layOutRoots, press } from '@/test/support/renderApp';

const STEP_DURATION_MS = 125;

afterEach(() => {
  jest.useRealTimers();
});

const getBpmField = () => getInstance().getByLabelText('BPM');

function getPlayheadStep(instanceNumber = 1) {
  const playhead = getInstance(instanceNumber).queryByTestId(/^playhead-step-/, {
    includeHiddenElements: true,
  });
  return playhead && Number(playhead.props.testID.split('-').at(-1));
}

async function pressInHost(name: string) {
  await press(name);
  await layOutRoots(HOST_VIEW_SIZE);
}

describe('transport', () => {
  test('Acceptance check 12: the playhead follows the host and BPM is read-only at 120', async () => {
    await renderHost();
    expect(getPlayheadStep()).toBeNull();

    await press('Start host');
    const playedSteps = [];
    for (let count = 0; count < 17; count++) {
      playedSteps.push(getPlayheadStep());
      await advanceTime(STEP_DURATION_MS);
    }
    fireEvent(getBpmField(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(playedSteps).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 1]);
    expect(getBpmField()).toBeDisabled();
    expect(getBpmField()).toHaveAccessibilityValue({ text: '120' });
    expect(getInstance().getByRole('button', { name: 'Tap tempo' })).toBeDisabled();
    expect(getInstance().getByRole('button', { name: 'Playing with the host' })).toBeDisabled();
  });

  test('BPM shows a fractional tempo and tempos outside 60 to 180', async () => {
    await renderHost();

    for (const text of [/^133\.3/, /^200$/, /^45$/]) {
      await press('Next tempo');
      expect(getBpmField()).toHaveAccessibilityValue({ text });
    }
  });

  test('both playheads follow a seek and disappear on stop', async () => {
    await renderHost();
    await press('Start host');

    await press('Seek to beat 3');
    expect([getPlayheadStep(1), getPlayheadStep(2)]).toEqual([9, 9]);

    await press('Stop host');
    expect([getPlayheadStep(1), getPlayheadStep(2)]).toEqual([null, null]);
  });
});

describe('instances', () => {
  test('B6: two instances edit and play their own patterns', async () => {
    const { host } = await renderHost();

    await enterNote(4, 1);
    await enterNote(7, 2);
    await press('Start host');

    expectFirstStep('E 2', 1);
    expectFirstStep('G 2', 2);
    expect(host.audioUnits.map(({ voice }) => voice.soundedRows[0].noteNumber)).toEqual([40, 43]);
  });

  test('the MIDI channel belongs to one instance', async () => {
    const { host } = await renderHost();

    await pressInInstance('Menu', 'MIDI output', 'Raise MIDI channel');

    expect(host.audioUnits.map(({ voice }) => voice.midiChannel)).toEqual([2, 1]);
  });

  test('a key press reaches only the focused instance', async () => {
    const { host, appServices } = await renderHost();
    host.focusInstance(1);

    act(() => appServices.keyboardInput.pressKey('KeyE'));

    expectFirstStep('C 2', 1);
    expectFirstStep('E 2', 2);
  });

  test('B5: transpose and undo work by touch in the smallest view', async () => {
    await renderHost({ size: MIN_VIEW_SIZE });

    await pressInInstance('Menu', 'Transpose up', 'Close');
    expectFirstStep('C sharp 2');

    await pressInInstance('Undo');
    expectFirstStep('C 2');
  });
});

describe('project state', () => {
  test('B3: a saved project plays its notes on its channel with no view', async () => {
    const { host } = await renderHost();
    await enterNote(4);
    await pressInInstance('Menu', 'MIDI output', 'Raise MIDI channel');

    const restored = new FakeAudioUnit();
    restored.setFullState(host.saveProject()[0]);
    restored.transport.start();
    restored.transport.stop();

    expect(restored.voice.soundedRows[0].noteNumber).toBe(40);
    expect(restored.voice.midiChannel).toBe(2);
  });

  test('an open view reloads when the host restores a project', async () => {
    await renderHost();
    await enterNote(4);
    await press('Save project');
    await pressInInstance('Undo');

    await pressInHost('Reload project');

    expectFirstStep('E 2');
  });

  test('an edit that is not yet saved does not overwrite a restored project', async () => {
    const { host, appServices } = await renderHost();
    const project = host.saveProject();

    act(() => {
      appServices.keyboardInput.pressKey('KeyE');
      host.loadProject(project);
    });
    await layOutRoots(HOST_VIEW_SIZE);

    expectFirstStep('C 2');
    expect(host.saveProject()).toEqual(project);
  });

  test('a damaged state is reported and goes back to the host unchanged', async () => {
    const { host } = await renderHost();

    act(() => host.loadProject(['{"tab', host.saveProject()[1]]));
    await layOutRoots(HOST_VIEW_SIZE);

    expect(getInstance(1).getByText('Citric cannot read the saved patterns')).toBeOnTheScreen();
    expect(host.saveProject()[0]).toBe('{"tab');
    expectFirstStep('C 2', 2);
  });

  test('discarding a damaged state returns to the bank that the instance had', async () => {
    await renderHost();
    await enterNote(4);
    await pressInHost('Load damaged project');

    await pressInInstance('Discard and continue', 'Discard');
    await layOutRoots(HOST_VIEW_SIZE);

    expectFirstStep('E 2');
  });

  test('discarding an unreadable document starts an empty bank', async () => {
    const { host } = await renderHost();
    await enterNote(4);
    const [audioUnit] = host.audioUnits;
    act(() => host.loadProject(host.saveProject().map((state) => state.replace('bank', 'junk'))));
    await layOutRoots(HOST_VIEW_SIZE);
    expect(audioUnit.voice.stepTable?.rows[0].noteNumber).toBe(40);

    await pressInInstance('Discard and continue', 'Discard');
    await layOutRoots(HOST_VIEW_SIZE);

    expectFirstStep('C 2');
    expect(audioUnit.voice.stepTable?.rows[0].noteNumber).toBe(36);
  });
});
