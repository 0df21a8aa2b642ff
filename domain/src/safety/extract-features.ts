import { hashFeature, hashText } from './feature-hash';
import { createToken, RARE_LABEL, type Token } from './tokenize';

const NEGATION_SCOPE_TOKEN_COUNT = 6;
/** Each word class is paired with this many of the classes before it. */
const PAIRED_CLASS_COUNT = 3;

const SENTENCE_BOUNDARY = createToken('.');
const NEGATION_LABEL = hashText('NEGATION');

// Each of these distinguishes one kind of feature from others that consist of the same tokens.
const UNIGRAM = 1;
const BIGRAM = 2;
const PAIR = 3;
const AFFIRMED = 4;
const NEGATED = 5;

const WRITER = 6;
const ADULT = 7;
const CHILD_OR_ANIMAL = 8;
const DEITY = 9;

/** Keyed by the label of a token. */
const SUBJECTS = new Map([
  [hashText('i'), WRITER],
  [hashText('SUBJECT_PRONOUN'), ADULT],
  [hashText('PARTNER'), ADULT],
  [hashText('RELATIVE'), ADULT],
  [hashText('ACQUAINTANCE'), ADULT],
  [hashText('SCRIPTURE'), ADULT],
  [hashText('CHILD'), CHILD_OR_ANIMAL],
  [hashText('ANIMAL'), CHILD_OR_ANIMAL],
  [hashText('DEITY'), DEITY],
]);

interface ClassOccurrence {
  label: number;
  /** The feature of the class's group, together with its subject and polarity. */
  groupFeature: number;
}

function listNgrams(sentence: readonly Token[], token: Token, index: number): number[] {
  const { text, label, group } = token;
  const previous = sentence[index - 1] ?? SENTENCE_BOUNDARY;
  const next = sentence[index + 1] ?? SENTENCE_BOUNDARY;
  const ngrams = [
    hashFeature(UNIGRAM, text, 0),
    hashFeature(BIGRAM, text, next.text),
    hashFeature(previous.label, label, next.label),
  ];
  if (label !== text) ngrams.push(hashFeature(UNIGRAM, label, 0));
  if (label !== text || next.label !== next.text)
    ngrams.push(hashFeature(BIGRAM, label, next.label));
  if (group !== null) {
    ngrams.push(hashFeature(BIGRAM, previous.label, group), hashFeature(BIGRAM, group, next.label));
  }
  return ngrams;
}

/** Returns the features of each token of sentence, as weight indexes. */
export function extractFeatures(sentence: readonly Token[]): number[][] {
  const recentClasses: ClassOccurrence[] = [];
  // Journals omit "I", so the writer is the subject until another one is named.
  let subject = WRITER;
  let negationEnd = -1;

  return sentence.map((token, index) => {
    const { label, group } = token;
    const features = listNgrams(sentence, token, index);

    if (group !== null) {
      const polarity = index <= negationEnd ? NEGATED : AFFIRMED;
      const groupFeature = hashFeature(polarity, subject, group);
      features.push(hashFeature(polarity, subject, label), groupFeature);
      for (const recent of recentClasses) {
        features.push(
          hashFeature(PAIR, recent.label, label),
          hashFeature(PAIR, recent.groupFeature, group),
        );
      }
      recentClasses.unshift({ label, groupFeature });
      if (recentClasses.length > PAIRED_CLASS_COUNT) recentClasses.pop();
    } else if (label === RARE_LABEL && recentClasses[0]) {
      features.push(hashFeature(PAIR, recentClasses[0].label, label));
    }

    if (label === NEGATION_LABEL) negationEnd = index + NEGATION_SCOPE_TOKEN_COUNT;
    subject = SUBJECTS.get(label) ?? subject;
    return features;
  });
}
