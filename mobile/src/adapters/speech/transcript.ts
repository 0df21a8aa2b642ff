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
 * result is no longer than interimText and drops at least half of its words. A correction does that
 * only to a short hypothesis, and without a gap.
 */
function isNewSegment(transcript: Transcript, text: string, timeMs: number): boolean {
  const interimWords = splitWords(transcript.interimText);
  const words = splitWords(text);
  const sharedWordCount = words.filter((word) => interimWords.includes(word)).length;
  if (words.length > interimWords.length || sharedWordCount > interimWords.length / 2) return false;
  return (
    interimWords.length > MAX_REWRITTEN_WORD_COUNT ||
    timeMs - transcript.lastWordTimeMs >= MIN_SEGMENT_GAP_MS
  );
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

  if (result.isFinal) {
    if (text === transcript.previousFinalText) return transcript;
    return { ...commitInterimText({ ...transcript, interimText: text }), previousFinalText: text };
  }

  const base = isNewSegment(transcript, text, timeMs) ? commitInterimText(transcript) : transcript;
  const hasSameWordCount = splitWords(text).length === splitWords(base.interimText).length;
  return {
    committedText: base.committedText,
    interimText: text,
    lastWordTimeMs: hasSameWordCount ? base.lastWordTimeMs : timeMs,
    previousFinalText: null,
  };
}
