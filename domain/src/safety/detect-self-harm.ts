import model from '../../data/safety/self-harm-model.generated.json';
import { classifyText } from './classify-text';

/** Returns true when text suggests that its writer is at risk of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  return classifyText(model, text);
}
