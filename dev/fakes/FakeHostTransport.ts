import { DEFAULT_TEMPO } from '@/domain/pattern';
import { type StepTable, type StepTableRow, TICKS_PER_STEP } from '@/domain/stepTable';
import type { ClockSource, HostTransport, TransportSnapshot } from '@/services/HostTransport';
import type { Unsubscribe } from '@/services/Unsubscribe';

const MS_PER_MINUTE = 60_000;
/** Absorbs the rounding of triplet positions such as 1/3. */
const STEP_EPSILON = 1e-9;

/** Positions in beats. */
export interface LoopRange {
  readonly start: number;
  readonly end: number;
}

export type StepListener = (row: StepTableRow, tickDurationMs: number) => void;

/** A timer-driven step clock, in place of the engine's clock and of a plugin host's transport. */
export class FakeHostTransport implements HostTransport {
  private snapshot: TransportSnapshot = { tempo: DEFAULT_TEMPO, isPlaying: false, stepIndex: null };
  private table: StepTable = { rows: [], stepsPerBeat: 4 };
  private loop: LoopRange | null = null;
  private beatPosition = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(snapshot: TransportSnapshot) => void>();
  private readonly stepListeners = new Set<StepListener>();

  constructor(readonly clockSource: ClockSource) {}

  getSnapshot(): TransportSnapshot {
    return this.snapshot;
  }

  subscribe(listener: (snapshot: TransportSnapshot) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls `listener` at the start of every step, rests included. */
  subscribeToSteps(listener: StepListener): Unsubscribe {
    this.stepListeners.add(listener);
    return () => this.stepListeners.delete(listener);
  }

  /** Plays from the current position. */
  start(): void {
    if (!this.snapshot.isPlaying) this.playStep(Date.now());
  }

  /** Keeps the position, as a host's pause does. */
  stop(): void {
    clearTimeout(this.timer);
    this.updateSnapshot({ isPlaying: false, stepIndex: null });
  }

  seek(beatPosition: number): void {
    this.beatPosition = beatPosition;
    if (this.snapshot.isPlaying) this.playStep(Date.now());
  }

  setLoop(range: LoopRange | null): void {
    this.loop = range;
  }

  setTempo(bpm: number): void {
    this.updateSnapshot({ tempo: bpm });
  }

  setStepTable(table: StepTable): void {
    this.table = table;
  }

  private playStep(startTimeMs: number): void {
    const { rows, stepsPerBeat } = this.table;
    const msPerBeat = MS_PER_MINUTE / this.snapshot.tempo;
    const absoluteStepIndex = Math.floor(this.beatPosition * stepsPerBeat + STEP_EPSILON);
    const endBeat = (absoluteStepIndex + 1) / stepsPerBeat;
    const endTimeMs = startTimeMs + (endBeat - this.beatPosition) * msPerBeat;

    // Scheduled before the listeners run, so that a listener can stop the transport.
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.beatPosition = this.loop && endBeat >= this.loop.end ? this.loop.start : endBeat;
      // After a stall of more than one step the clock continues from now instead of catching up.
      const isStalled = Date.now() - endTimeMs > msPerBeat / stepsPerBeat;
      this.playStep(isStalled ? Date.now() : endTimeMs);
    }, endTimeMs - Date.now());

    const stepIndex =
      rows.length === 0 ? null : ((absoluteStepIndex % rows.length) + rows.length) % rows.length;
    if (stepIndex !== null) {
      const tickDurationMs = msPerBeat / stepsPerBeat / TICKS_PER_STEP;
      this.stepListeners.forEach((listener) => listener(rows[stepIndex], tickDurationMs));
    }
    this.updateSnapshot({ isPlaying: true, stepIndex });
  }

  private updateSnapshot(changes: Partial<TransportSnapshot>): void {
    const previous = this.snapshot;
    const next = { ...previous, ...changes };
    const isUnchanged =
      next.tempo === previous.tempo &&
      next.isPlaying === previous.isPlaying &&
      next.stepIndex === previous.stepIndex;
    if (isUnchanged) return;
    this.snapshot = next;
    this.listeners.forEach((listener) => listener(next));
  }
}
