import { addDays, type LocalDate } from '../calendar/local-date';
import { selectByDate } from '../calendar/select-by-date';
import type { Valence } from './emotion-tags';
import type { Entry } from './entry';
import { getMoodValence } from './mood-valence';

const PRESENT_DAY_PROMPTS: Record<Valence, readonly string[]> = {
  negative: [
    'What feels heaviest right now?',
    'What would you say to God if you held nothing back?',
    'What do you wish someone understood about today?',
    'What do you need most right now?',
    'What helped, even a little?',
    'What would you tell a friend who felt this way?',
    'Is there something you would like to set down for a while?',
    'Who is one safe person you could share this with?',
    'If your prayer were one sentence, what would it be?',
    'When did you first notice this feeling?',
  ],
  neutral: [
    'What has been on your mind today?',
    'Where did you notice God today, or wish you had?',
    'What gave you strength, and what wore you down?',
    'What are you waiting for in this season?',
    'What ordinary moment would you like to remember?',
    'Who has been on your heart lately?',
    'What would rest look like for you this week?',
    'What question would you like to bring to God?',
    'What is one small thing that went well?',
    'What do you hope for tomorrow?',
  ],
  positive: [
    'What would you like to thank God for?',
    'What was the best moment of your day?',
    'Who made today better, and how?',
    'What would you like to remember on a harder day?',
    'Where did you see grace today?',
    'Has a prayer been answered lately?',
    'What made you smile?',
    'Who could you share this with?',
    'What beauty did you notice today?',
    'How have you grown in this season?',
  ],
};

const PAST_DAY_PROMPTS: Record<Valence, readonly string[]> = {
  negative: [
    'What felt heaviest that day?',
    'What did you want to say to God?',
    'What do you wish someone had understood?',
    'What did you need most?',
    'What helped, even a little?',
    'What would you tell a friend who had a day like that?',
  ],
  neutral: [
    'What was on your mind that day?',
    'Where did you notice God, or wish you had?',
    'What gave you strength, and what wore you down?',
    'What ordinary moment would you like to remember?',
    'Who was on your heart?',
    'What is one small thing that went well?',
  ],
  positive: [
    'Looking back, what would you thank God for?',
    'What was the best moment of that day?',
    'Who made that day better, and how?',
    'Where did you see grace?',
    'What made you smile?',
    'What beauty did you notice?',
  ],
};

/** The prompt changes daily. skipCount is how many times the user has asked for another one. */
export function chooseWritingPrompt(
  { mood, localDate }: Pick<Entry, 'mood' | 'localDate'>,
  today: LocalDate,
  skipCount: number,
): string {
  const promptsByValence = localDate === today ? PRESENT_DAY_PROMPTS : PAST_DAY_PROMPTS;
  return selectByDate(promptsByValence[getMoodValence(mood)], addDays(localDate, skipCount));
}
