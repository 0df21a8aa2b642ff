import type { ImportPlan } from '@faith-journal/domain/import/plan-import';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/scroll-screen';
import { ImportHeader } from './import-header';
import { MoodMapping } from './mood-mapping';
import { PlanPreview } from './plan-preview';
import type { MoodsByName } from './use-import';

interface ReviewStepsProps {
  fileName: string;
  plan: ImportPlan;
  onChooseFile: () => void;
  onConfirm: (moodsByName: MoodsByName) => void;
}

/** Step 0 is the preview. One step for each unknown mood name follows. */
export function ReviewSteps({
  fileName,
  plan,
  onChooseFile,
  onConfirm,
}: ReviewStepsProps): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [moodsByName, setMoodsByName] = useState<MoodsByName>(new Map());
  const unknownMood = plan.unknownMoods[stepIndex - 1];
  const isLastStep = stepIndex === plan.unknownMoods.length;
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  const footer = (
    <Button
      label={isLastStep ? 'Add to my journal' : 'Continue'}
      isDisabled={unknownMood !== undefined && !moodsByName.has(unknownMood.name)}
      onPress={() => (isLastStep ? onConfirm(moodsByName) : setStepIndex(stepIndex + 1))}
    />
  );
  return (
    // The key resets the scroll position at each step.
    <ScrollScreen key={stepIndex} header={<ImportHeader />} footer={footer}>
      {unknownMood ? (
        <MoodMapping
          unknownMood={unknownMood}
          stepLabel={`Mood ${stepIndex} of ${plan.unknownMoods.length}`}
          mood={moodsByName.get(unknownMood.name)}
          onChange={(mood) => setMoodsByName(new Map(moodsByName).set(unknownMood.name, mood))}
        />
      ) : (
        <>
          <PlanPreview fileName={fileName} plan={plan} />
          <Button isCompact variant="plain" label="Choose another file" onPress={onChooseFile} />
        </>
      )}
    </ScrollScreen>
  );
}
