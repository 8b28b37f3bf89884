import type { AlarmPreferences } from '@Types/alarms';

const NOTES_HZ = [880, 1109, 1319];
const NOTE_SECONDS = 0.16;
const FADE_SECONDS = 0.6;
const REPEAT_MS = 1800;
const VIBRATION_MS = [250, 150, 250];

/** The page's alarm sound, made on the spot so that there is no file to fetch. */
export class Bell {
  private audio: AudioContext | undefined;
  private repeater: ReturnType<typeof setInterval> | undefined;

  chime({ sound, vibrate }: AlarmPreferences): void {
    // Browsers refuse to vibrate a page that nobody has touched.
    if (vibrate && navigator.userActivation?.hasBeenActive) navigator.vibrate?.(VIBRATION_MS);
    if (!sound) return;
    const audio = (this.audio ??= new AudioContext());
    void audio.resume();
    NOTES_HZ.forEach((frequency, index) => {
      const start = audio.currentTime + index * NOTE_SECONDS;
      const note = new OscillatorNode(audio, { frequency });
      const volume = new GainNode(audio);
      volume.gain.setValueAtTime(0.25, start);
      volume.gain.exponentialRampToValueAtTime(0.001, start + FADE_SECONDS);
      note.connect(volume).connect(audio.destination);
      note.start(start);
      note.stop(start + FADE_SECONDS);
    });
  }

  keepRinging(preferences: () => AlarmPreferences): void {
    this.repeater ??= setInterval(() => this.chime(preferences()), REPEAT_MS);
  }

  stop(): void {
    clearInterval(this.repeater);
    this.repeater = undefined;
  }
}
