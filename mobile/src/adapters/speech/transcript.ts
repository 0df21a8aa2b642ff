export interface Transcript {
  committedText: string;
  /** The recognizer's current hypothesis, which its next result replaces. */
  interimText: string;
  /** When the word count of interimText last changed. */
  lastWordTimeMs: number;
  /** The text of the previous result, if that result was final. */
  previousFinalText: string | null;
}

export interface RecognitionResult {
  text: string;
  isFinal: boolean;
}

export const EMPTY_TRANSCRIPT: Transcript = {
  committedText: '',
  interimText: '',
  lastWordTimeMs: 0,
  previousFinalText: null,
};

const MIN_SEGMENT_GAP_MS = 1000;
const MAX_REWRITTEN_WORD_COUNT = 5;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s.,;:!?]+/g) ?? [];
}

/**
 * Some iOS devices start a new segment after a silence without finalizing the previous one. Such a
 * result drops at least half of the words of interimText, or all of them if it is longer. A
 * correction does that only to a short hypothesis, either without a gap or as its final result.
 */
function isNewSegment(transcript: Transcript, result: RecognitionResult, timeMs: number): boolean {
  const interimWords = splitWords(transcript.interimText);
  const words = splitWords(result.text);
  const sharedWordCount = words.filter((word) => interimWords.includes(word)).length;
  const maxSharedWordCount = words.length > interimWords.length ? 0 : interimWords.length / 2;
  if (sharedWordCount > maxSharedWordCount) return false;
  if (interimWords.length > MAX_REWRITTEN_WORD_COUNT) return true;
  return !result.isFinal && timeMs - transcript.lastWordTimeMs >= MIN_SEGMENT_GAP_MS;
}

export function formatTranscript({ committedText, interimText }: Transcript): string {
  return `${committedText} ${interimText}`.trim();
}

export function commitInterimText(transcript: Transcript): Transcript {
  return { ...EMPTY_TRANSCRIPT, committedText: formatTranscript(transcript) };
}

export function applyResult(
  transcript: Transcript,
  result: RecognitionResult,
  timeMs: number,
): Transcript {
  const text = result.text.trim();
  if (text === '') return transcript;

  const base = isNewSegment(transcript, result, timeMs)
    ? commitInterimText(transcript)
    : transcript;
  if (result.isFinal) {
    if (text === transcript.previousFinalText) return transcript;
    return { ...commitInterimText({ ...base, interimText: text }), previousFinalText: text };
  }

  const hasSameWordCount = splitWords(text).length === splitWords(base.interimText).length;
  return {
    committedText: base.committedText,
    interimText: text,
    lastWordTimeMs: hasSameWordCount ? base.lastWordTimeMs : timeMs,
    previousFinalText: null,
  };
}
