import { memo, type ReactElement } from 'react';
import { type AccessibilityRole, View } from 'react-native';

import {
  type AccessibilityActions,
  getAccessibilityActionProps,
} from '@/components/ui/getAccessibilityActionProps';
import { formatCount } from '@/domain/formatCount';
import { countNotesInOctave } from '@/domain/octaveView';
import { formatSpokenNoteName, getNoteNumber, isNoteInRange } from '@/domain/pitch';
import { useEditorStore, useStores } from '@/hooks/useStores';
import { selectPattern } from '@/stores/editorStore';

import { type Box, getColumnBox, type RollGeometry, STEP_INDEXES } from './geometry';
import { selectCursorNote } from './noteSelectors';
import { formatOctave } from './OctaveRow';
import { describeStep } from './stepView';

interface GeometryProps {
  readonly geometry: RollGeometry;
}

/** Invisible views over the drawing, for VoiceOver and TalkBack, in reading order. */
export const AccessibilityElements = memo(function AccessibilityElements({
  geometry,
}: GeometryProps): ReactElement {
  return (
    <>
      {[...geometry.octaveRows].reverse().map(({ octave, box }) => (
        <OctaveElement key={octave} octave={octave} box={box} />
      ))}
      {[...geometry.keys].reverse().map(({ pitch, face }) => (
        <KeyElement key={pitch} pitch={pitch} box={face} />
      ))}
      {STEP_INDEXES.map((stepIndex) => (
        <StepElement
          key={stepIndex}
          stepIndex={stepIndex}
          box={getColumnBox(geometry, stepIndex)}
        />
      ))}
    </>
  );
});

function OctaveElement({ octave, box }: { octave: number; box: Box }): ReactElement {
  const editor = useStores().editorStore.getState();
  const isSelected = useEditorStore((state) => state.selectedOctave === octave);
  const noteCount = useEditorStore((state) => countNotesInOctave(selectPattern(state), octave));
  const noteName = formatSpokenNoteName(getNoteNumber({ pitch: 0, octave }));
  return (
    <ActionElement
      testID={`octave-row-${octave}`}
      label={`Octave ${formatOctave(octave)}, ${noteName}, ${formatCount(noteCount, 'note')}`}
      box={box}
      isSelected={isSelected}
      actions={{
        activate: ['Select', () => editor.selectOctave(octave)],
        moveNote: ['Move the note here', () => editor.moveCursorNoteToOctave(octave)],
      }}
    />
  );
}

function KeyElement({ pitch, box }: { pitch: number; box: Box }): ReactElement {
  const editor = useStores().editorStore.getState();
  const octave = useEditorStore((state) => state.selectedOctave);
  const noteNumber = getNoteNumber({ pitch, octave });
  const isSelected = useEditorStore((state) => selectCursorNote(state) === noteNumber);
  const rangeNote = isNoteInRange(noteNumber) ? '' : ", above the TD-3's range";
  return (
    <ActionElement
      testID={`piano-key-${pitch}`}
      label={`${formatSpokenNoteName(noteNumber)} key${rangeNote}`}
      box={box}
      isSelected={isSelected}
      actions={{ activate: ['Enter note', () => editor.enterNote({ pitch, octave })] }}
    />
  );
}

function StepElement({ stepIndex, box }: { stepIndex: number; box: Box }): ReactElement {
  const editor = useStores().editorStore.getState();
  const label = useEditorStore((state) => describeStep(selectPattern(state), stepIndex));
  const isSelected = useEditorStore((state) => state.cursorIndex === stepIndex);
  return (
    <ActionElement
      testID={`step-${stepIndex + 1}`}
      role="adjustable"
      label={label}
      box={box}
      isSelected={isSelected}
      actions={{
        activate: ['Move the cursor here', () => editor.setCursor(stepIndex)],
        increment: ['Semitone up', () => editor.shiftStepNote(stepIndex, 1)],
        decrement: ['Semitone down', () => editor.shiftStepNote(stepIndex, -1)],
        accent: ['Toggle accent', () => editor.toggleStepFlag('accent', stepIndex)],
        slide: ['Toggle slide', () => editor.toggleStepFlag('slide', stepIndex)],
        tie: ['Toggle tie', () => editor.toggleStepTie(stepIndex)],
        rest: ['Make a rest', () => editor.setStepRest(stepIndex)],
      }}
    />
  );
}

interface ActionElementProps {
  readonly testID: string;
  readonly role?: AccessibilityRole;
  readonly label: string;
  readonly box: Box;
  readonly isSelected: boolean;
  readonly actions: AccessibilityActions;
}

function ActionElement({
  testID,
  role = 'button',
  label,
  box: { x, y, width, height },
  isSelected,
  actions,
}: ActionElementProps): ReactElement {
  return (
    <View
      accessible
      testID={testID}
      accessibilityRole={role}
      aria-label={label}
      aria-selected={isSelected}
      {...getAccessibilityActionProps(actions)}
      style={{ position: 'absolute', left: x, top: y, width, height }}
    />
  );
}
