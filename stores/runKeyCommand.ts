import { findSoundingNote } from '@/domain/edits';
import type { KeyCommand } from '@/domain/keyCommands';
import { getRowPitch } from '@/domain/octaveView';

import type { Stores } from './createStores';
import { selectPattern } from './editorStore';

export function runKeyCommand(command: KeyCommand, { editorStore, transportStore }: Stores): void {
  const editor = editorStore.getState();
  const { cursorIndex, selectedOctave } = editor;
  if (editor.isLocked && command.type !== 'togglePlayback') return;

  switch (command.type) {
    case 'note':
      return editor.enterNote(getRowPitch(command.semitones, selectedOctave));
    case 'flag':
      if (findSoundingNote(selectPattern(editor), cursorIndex)) {
        editor.toggleStepFlag(command.flag, cursorIndex);
      }
      return command.shouldAdvance ? editor.moveCursor(1) : undefined;
    case 'cursor':
      return editor.moveCursor(command.direction);
    case 'shiftNote':
      return editor.shiftStepNote(cursorIndex, command.direction);
    case 'transpose':
      return editor.transposePattern(command.direction);
    case 'octave':
      return editor.selectOctave(selectedOctave + command.direction);
    case 'delete':
      return editor.setStepRest(cursorIndex);
    case 'tie':
      return editor.enterTie();
    case 'undo':
      return editor.undo();
    case 'redo':
      return editor.redo();
    case 'togglePlayback':
      return transportStore.getState().togglePlayback();
  }
}
