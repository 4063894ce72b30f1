import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StepFlag } from '@/domain/edits';
import type { Stores } from '@/stores/createStores';

import type { Point, RollGeometry } from '../geometry';

export interface CellPreview {
  readonly stepIndex: number;
  /** The row that shows the note, 0..12. */
  readonly row: number;
  /** What a release would do: "D#2 · step 5". */
  readonly text: string;
  readonly outcome: 'note' | 'rest' | 'refusal';
  /** The top of the cell under the finger, which can lie outside the grid. */
  readonly fingerY: number;
}

export interface FlagDraft {
  readonly flag: StepFlag;
  readonly value: boolean;
  readonly stepIndexes: readonly number[];
}

/** What the fingers on the roll are about to commit. It never reaches the editor store. */
export interface TouchState {
  readonly pressedKey: { readonly pitch: number } | null;
  readonly cellPreview: CellPreview | null;
  readonly flagDraft: FlagDraft | null;
}

export type TouchStore = StoreApi<TouchState>;

export function createTouchStore(): TouchStore {
  return createStore<TouchState>(() => ({ pressedKey: null, cellPreview: null, flagDraft: null }));
}

/** Returns the row of the pressed key or of the previewed cell. */
export function selectTouchedRow({ pressedKey, cellPreview }: TouchState): number | undefined {
  return pressedKey?.pitch ?? cellPreview?.row;
}

export interface TouchContext {
  readonly geometry: RollGeometry;
  readonly touchStore: TouchStore;
  readonly stores: Stores;
}

/** One finger, from touch down to release. */
export interface TouchSession {
  move(point: Point): void;
  /** Called on release, before `dispose`. Not called if the system cancels the touch. */
  commit?(): void;
  dispose?(): void;
}
