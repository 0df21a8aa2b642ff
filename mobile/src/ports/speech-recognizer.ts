import type { PermissionStatus } from './permission';

export type RecognitionFailure = 'permissionDenied' | 'unavailable' | 'interrupted' | 'transient';

export interface RecognitionListener {
  /** Receives the whole transcript of this recognition each time it changes. */
  onTranscript(transcript: string): void;
  /** Called exactly once, after the last onTranscript. failure is null after a normal stop. */
  onEnd(failure: RecognitionFailure | null): void;
}

export interface Recognition {
  /** Stops listening. A final transcript may still arrive before onEnd. */
  stop(): void;
  /** Stops listening and calls onEnd synchronously. The last transcript stands. */
  abort(): void;
}

export interface SpeechRecognizer {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves false when audio may be sent to Apple or Google. */
  isOnDeviceAssured(): Promise<boolean>;
  startRecognition(options: { isOnDevice: boolean }, listener: RecognitionListener): Recognition;
}
