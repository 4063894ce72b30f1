const GAIN = { plain: 0.12, accent: 0.2 };
const PEAK_CUTOFF_HZ = { plain: 1400, accent: 3000 };
const BASE_CUTOFF_HZ = 300;
const RESONANCE_DB = 12;
const GAIN_TIME_CONSTANT_SECONDS = 0.004;
const GLIDE_TIME_CONSTANT_SECONDS = 0.02;
const CUTOFF_TIME_CONSTANT_SECONDS = 0.08;

/** One oscillator and filter that make the browser preview audible. */
export class WebAudioSynth {
  private readonly context = new AudioContext();
  private readonly oscillator = new OscillatorNode(this.context, { type: 'sawtooth' });
  private readonly filter = new BiquadFilterNode(this.context, { Q: RESONANCE_DB });
  private readonly amplifier = new GainNode(this.context, { gain: 0 });
  private isGateOpen = false;
  private startTime = 0;

  constructor() {
    this.oscillator.connect(this.filter).connect(this.amplifier).connect(this.context.destination);
    this.oscillator.start();
  }

  /** Glides if the previous note has had no `endNote`. */
  startNote(noteNumber: number, accent: boolean): void {
    const now = this.context.currentTime;
    const level = accent ? 'accent' : 'plain';
    const frequency = 440 * 2 ** ((noteNumber - 69) / 12);
    if (this.isGateOpen) {
      this.oscillator.frequency.setTargetAtTime(frequency, now, GLIDE_TIME_CONSTANT_SECONDS);
    } else {
      this.oscillator.frequency.setValueAtTime(frequency, now);
      this.filter.frequency
        .setValueAtTime(PEAK_CUTOFF_HZ[level], now)
        .setTargetAtTime(BASE_CUTOFF_HZ, now, CUTOFF_TIME_CONSTANT_SECONDS);
    }
    this.amplifier.gain
      .cancelScheduledValues(now)
      .setTargetAtTime(GAIN[level], now, GAIN_TIME_CONSTANT_SECONDS);
    this.isGateOpen = true;
    this.startTime = now;
  }

  /** Ends the note now, or once it has sounded for `minimumDurationMs`. */
  endNote(minimumDurationMs = 0): void {
    const endTime = Math.max(this.context.currentTime, this.startTime + minimumDurationMs / 1000);
    this.amplifier.gain.setTargetAtTime(0, endTime, GAIN_TIME_CONSTANT_SECONDS);
    this.isGateOpen = false;
  }
}
