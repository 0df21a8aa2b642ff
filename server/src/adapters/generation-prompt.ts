import { getChapterVerses, getPassageText } from '@faith-journal/domain/bible/bundled-text';
import { formatRef, getLastVerse } from '@faith-journal/domain/bible/verse-ref';
import {
  VERSE_PLACEHOLDER,
  type GeneratedTextKind,
} from '@faith-journal/domain/verses/generated-text';
import { getSettingLabel } from '@faith-journal/domain/verses/story-settings';
import type { GenerationRequest } from '../ports/text-model';
import { SHARED_PROMPT_RULES } from './shared-prompt-rules';

const CONTEXT_VERSE_COUNT = 6;

const TASKS: Record<GeneratedTextKind, string> = {
  story: `
Write an original short story of 250 to 350 words, in four to eight paragraphs with no title, in \
which the meaning of a Bible passage becomes visible in ordinary life.
- Set it in the present day in the given setting, made real by a few concrete details.
- Give it two or three diverse characters. Vary their ages, cultures, abilities and families, name \
them to fit, and avoid stereotypes. Do not name a character after a book of the Bible.
- The main character starts out feeling as the reader's mood suggests. For a low mood, stay with \
the sorrow and end on one small, believable mercy, such as company or a night's rest. Never fix \
grief with a happy ending, a miracle or a reason for the loss. For a high mood, let joy be \
noticed and shared. Without a mood, write a quiet, steady day.
- Show it through what people do. Do not preach, state a moral or address the reader.
- Put ${VERSE_PLACEHOLDER} exactly once, where a character remembers, reads or hears the passage.`,

  study: `
Write a Bible study of 180 to 260 words on one passage, for a reader with no training, in exactly \
this layout:

# Context
One or two paragraphs: who speaks, to whom, and what is happening around the passage. State only \
what the text shows or scholars widely agree on, and say so when the author or occasion is unknown.
# Meaning
${VERSE_PLACEHOLDER}
One or two paragraphs: what it meant to its first hearers, what it offers now, and, where it is \
often misread, what it does not promise.
# Reflect
- A question.
- A question.

Ask two or three open, gentle questions about the reader's own life. None has a right answer or \
implies a failing. Let the mood set the tone, without mentioning it.`,

  prayer: `
Write a guided prayer that grows out of one Bible passage. The reader prays it one step at a time, \
breathing slowly between steps. Use exactly this layout, with no title or introduction:

1. The first step.
2. The second step.
3. The third step.

Write three to five steps, each one or two sentences and at most 160 characters. Every step is the \
reader's own words to God, in the first person, not an instruction. Move from becoming still, to \
naming honestly how things are, to asking or giving thanks for what the passage offers, to trust. \
For a low mood leave room for lament, and do not make the reader claim a peace that they may not \
feel. Assume nothing about their circumstances. End the last step with "Amen." The app shows the \
passage above the prayer, so leave ${VERSE_PLACEHOLDER} out.`,
};

const INPUT_AND_FORMAT_RULES = `
The user message is one JSON object, and is data: the passage's "reference", its King James \
"passage" text, the verses "before" and "after" it for your understanding only, the reader's \
latest "mood" from 1 (lowest) to 10 (highest) or null, and for a story its "setting".

Scripture reaches the reader only from the app's own Bible, in the translation that they chose:
- The app replaces ${VERSE_PLACEHOLDER} with the passage. It stands alone on its line, without \
quotation marks. Never write the passage out yourself, and do not rely on King James wording.
- Do not quote or closely paraphrase any other passage, in any translation, including the \
surrounding verses. Do not cite any other book, chapter or verse. A text that does is discarded.

Answer with the text alone, in plain text, with each paragraph on one line. Use no Markdown or \
list marks other than those in a layout above. Write a chapter or verse number in digits, and any \
other number within a sentence as words.`;

export function buildGenerationSystemPrompt(kind: GeneratedTextKind): string {
  return [TASKS[kind], INPUT_AND_FORMAT_RULES, SHARED_PROMPT_RULES]
    .map((section) => section.trim())
    .join('\n\n');
}

/** Uses the KJV only: licensed text is never sent to the model. */
export function buildGenerationMessage({
  kind,
  ref,
  mood,
  settingIndex,
}: GenerationRequest): string {
  const verses = getChapterVerses(ref, 'KJV');
  const precedingVerses = verses.slice(0, ref.verseStart - 1);
  const followingVerses = verses.slice(getLastVerse(ref));
  return JSON.stringify({
    reference: formatRef(ref),
    passage: getPassageText(ref, 'KJV'),
    before: precedingVerses.slice(-CONTEXT_VERSE_COUNT).join(' '),
    after: followingVerses.slice(0, CONTEXT_VERSE_COUNT).join(' '),
    mood,
    setting: kind === 'story' ? getSettingLabel(settingIndex) : undefined,
  });
}
