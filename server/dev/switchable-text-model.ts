import type { TextModel } from '../src/ports/text-model';

export interface SwitchableTextModel extends TextModel {
  /** While true, every call rejects. */
  isFailing: boolean;
}

/** Adds an error mode to the fake model or to the real one. */
export function createSwitchableTextModel(textModel: TextModel): SwitchableTextModel {
  const rejectCall = (): Promise<never> => Promise.reject(new Error('TextModel is in error mode'));
  const switchableModel: SwitchableTextModel = {
    isFailing: false,
    recommendVerses: (request) =>
      switchableModel.isFailing ? rejectCall() : textModel.recommendVerses(request),
    generateText: (request) =>
      switchableModel.isFailing ? rejectCall() : textModel.generateText(request),
  };
  return switchableModel;
}
