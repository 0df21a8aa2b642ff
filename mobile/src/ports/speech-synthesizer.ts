export interface SpeechSynthesizer {
  /** Replaces any current speech. Resolves when the speech finishes or is stopped. */
  speakText(text: string): Promise<void>;
  stopSpeech(): void;
}
