import { getBook } from '@faith-journal/domain/bible/books';
import { formatChapter, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { VERSE_PLACEHOLDER } from '@faith-journal/domain/verses/generated-text';
import type { GenerationRequest } from '../src/ports/text-model';
import { buildSampleStory } from './sample-story';

const SAMPLE_PRAYER = [
  '1. Lord, I am here. Slow my breathing and my thoughts, and help me notice that you are here too.',
  '2. You see what I have been carrying, the glad and the heavy. I name it before you now, and I set it down.',
  '3. Let the words I have just read stay with me, and bring them back when I need them today.',
  '4. I leave what comes next in your hands. Amen. (Sample prayer)',
].join('\n');

export function buildSampleText({ kind, ref, mood, settingIndex }: GenerationRequest): string {
  switch (kind) {
    case 'story':
      return buildSampleStory(settingIndex, mood);
    case 'study':
      return buildSampleStudy(ref);
    case 'prayer':
      return SAMPLE_PRAYER;
  }
}

function buildSampleStudy(ref: VerseRef): string {
  const verseCount = getBook(ref.book).verseCounts[ref.chapter - 1];
  return [
    '# Context',
    `This is a sample study from the development server. The passage belongs to ${formatChapter(ref)}, a chapter of ${verseCount} verses. Its first audience heard it read aloud, as part of a longer whole, so the lines on either side are the best guide to it.`,
    '# Meaning',
    VERSE_PLACEHOLDER,
    'Read it twice, slowly. The first time, notice who is speaking and what they say about God. The second time, notice the word that makes you pause.',
    'A passage does not have to change your circumstances to keep you company in them. It is enough to carry one phrase into the day.',
    '# Reflect',
    '- Which word or phrase stays with you, and why might that be?',
    '- Where in your week would you most like this to be true?',
    '- Who could you share it with?',
  ].join('\n');
}
