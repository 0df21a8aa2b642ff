import { VERSE_PLACEHOLDER } from '@faith-journal/domain/verses/generated-text';
import scenes from './sample-story-scenes.json';

const MAX_LOW_MOOD = 4;
const MIN_HIGH_MOOD = 7;

interface MoodParagraphs {
  feeling: string;
  ending: string;
}

export function buildSampleStory(settingIndex: number, mood: number | null): string {
  const scene = scenes[settingIndex];
  if (!scene) throw new Error(`no sample scene exists for settingIndex ${settingIndex}`);
  const { feeling, ending } = buildMoodParagraphs(scene.name, mood);
  return [
    `${scene.opening} ${feeling}`,
    scene.meeting,
    '“My grandmother had a verse for days like this one. I never learned many, but I kept hers.”',
    VERSE_PLACEHOLDER,
    `${ending} ${scene.closing}`,
    'This is a sample story from the development server.',
  ].join('\n\n');
}

function buildMoodParagraphs(name: string, mood: number | null): MoodParagraphs {
  if (mood !== null && mood <= MAX_LOW_MOOD) {
    return {
      feeling: 'It had been a heavy week, and there was no short way to explain it to anyone.',
      ending: `Nothing was solved. But ${name} let out a long breath, and it helped that someone was there to hear it.`,
    };
  }
  if (mood !== null && mood >= MIN_HIGH_MOOD) {
    return {
      feeling: 'The good news was a day old now, and it still made ordinary things look new.',
      ending: `${name} laughed, and then said thank you, quietly, and not only for the company.`,
    };
  }
  return {
    feeling: 'It was neither a good day nor a bad one, only the kind that slips by unnoticed.',
    ending: `${name} asked to hear it once more, slowly, so as to have it for later.`,
  };
}
