import { detectAbuse } from './detect-abuse';
import { detectSelfHarm } from './detect-self-harm';

export function hasCrisisLanguage(text: string): boolean {
  return detectSelfHarm(text) || detectAbuse(text);
}
