import model from '../../data/safety/abuse-model.generated.json';
import { classifyText } from './classify-text';

/** Returns true when text suggests that its writer is or was abused. */
export function detectAbuse(text: string): boolean {
  return classifyText(model, text);
}
