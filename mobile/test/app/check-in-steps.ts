import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressControl, runAction } from './render-app';

export function getEditor() {
  return screen.getByLabelText('Journal entry');
}

export function getMoodSlider() {
  return screen.getByRole('adjustable', { name: 'Mood' });
}

/** Adjusts the slider as a screen reader does. A negative stepCount lowers the mood. */
export async function adjustMood(stepCount: number) {
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await runAction(() => fireEvent(getMoodSlider(), 'accessibilityAction', { nativeEvent }), 0);
  }
}

/** Goes from the mood step to the text step. */
export async function continueToTextStep(tagLabels: string[] = []) {
  await pressControl('Continue');
  for (const label of tagLabels) await pressControl(label, 'checkbox');
  await pressControl('Continue');
}

/** Goes from Home through the three steps, and stops before Save. */
export async function fillCheckIn(text: string) {
  await pressControl(/^Check in/);
  await continueToTextStep();
  await enterText('Journal entry', text);
}

export async function saveCheckIn(text: string) {
  await fillCheckIn(text);
  await pressControl('Save');
}
