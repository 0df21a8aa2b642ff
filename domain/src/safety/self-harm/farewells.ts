import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { FINALITY, ORDINARY_DEPARTURE, WORLD } from './word-classes';

export const FAREWELL_RULES: readonly Rule[] = [
  {
    example: 'I wrote a suicide note to my wife.',
    pattern: compose`${WRITER} (wrote|written|writing|write|draft*|started) (a|my|the) [suicide]
      (note|letter)`,
  },
  {
    example: 'My goodbye letters are written.',
    pattern: `(?<!his|her|their) (goodbye|farewell) [note|notes|letter|letters|message|messages
      |video|videos]`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'I left a note for whoever finds me.',
    pattern: `(wrote|written|writing|left|leave|draft*|finished|sealed) ~2
      [note|notes|letter|letters]`,
    near: compose`(${FINALITY}|_ (to|for) ~5 (hid|hidden))`,
    unless: compose`(${ORDINARY_DEPARTURE}|(he|she) ~1 (wrote|left))`,
  },
  {
    example: 'Said my goodbyes, and nobody suspects.',
    pattern: compose`${WRITER} (said|saying|say|this is) (my|a)? (last|final)? [goodbye|goodbyes]`,
    near: FINALITY,
    unless: compose`(${ORDINARY_DEPARTURE}|funeral|died|passed|vet|bedside|house|hospital
      |_ to (?!everyone|the kids|them|my (kids|children|friends)))`,
  },
  {
    example: 'Goodbye, world.',
    pattern: `[goodbye] (cruel? world|(?<=this is goodbye) (.|i|please)
      |(everyone|all) (.)? i am sorry|forever .)`,
  },
  {
    example: "I gave my things away, I won't need them.",
    pattern: compose`${WRITER} (gave|giving|given|give) ~5 [away]`,
    near: FINALITY,
    unless: compose`(${ORDINARY_DEPARTURE}|baby|crib|cot|maternity|crutches|declutter*
      |_ (his|her))`,
  },
  {
    example: 'This is my last night alive.',
    pattern: compose`my (last|final) ~1 [day|days|night|week|weekend|hours|morning]
      (alive|(on|in) ${WORLD})`,
    unless: '((as if|like|as though|if) (it|this|today) (is|was|were))',
  },
  {
    example: 'This is my last entry, I am sorry.',
    pattern: `(my|the) (last|final) (journal|diary)? [entry|goodbye|words|birthday|christmas|sunrise
      |sunset|prayer]`,
    near: compose`(${FINALITY}|i am sorry|forgive me|thank you for everything
      |(this is|will be) my ~2 _ .)`,
    unless: compose`(${ORDINARY_DEPARTURE}|he|she|him|her)`,
  },
  {
    example: 'By the time you read this I will be gone.',
    pattern: `(time|if|when|whoever) ~2 [read|reads|reading|find|finds] this ~3
      (gone|dead|sorry|forgive|not ~1 fault)`,
  },
  {
    example: 'The note is written.',
    pattern: '(the|my) [note|notes|letters] (is|are) (written|ready|sealed|hidden|done)',
    unless: compose`(${ORDINARY_DEPARTURE}|thank|christmas|sermon|exam|study|lecture|post*|talk
      |meeting)`,
  },
  {
    example: "I hugged them and they don't know it was the last time.",
    pattern: 'the [last] time',
    near: `((nobody|not|none of them) (know*|knew|reali*|suspect*) ~3 the _
      |_ time (they|he|she|anyone) (will|would) see me)`,
    unless: compose`(${ORDINARY_DEPARTURE}|(i|we) did not (know|reali*))`,
  },
  {
    example: 'I wrote the note last night.',
    pattern: compose`${WRITER} (wrote|written|rewrote|rewriting|drafted) (the|my) [note]
      (${CLAUSE_END}|last|this|yesterday)`,
    unless: compose`(${ORDINARY_DEPARTURE}|thank|lunch*|school)`,
  },
  {
    example: "I gave Sam my guitar. I won't be needing it.",
    pattern: `i will not (be needing|need) (any of)? [it|them|anything|these|this]
      (.|anymore|soon|after|where|much)`,
    near: '(gave|giv*|where i am going)',
    unless: compose`(${ORDINARY_DEPARTURE}|baby|crib|cot|maternity|crutches|new one|spare
      |textbook*)`,
  },
  {
    example: 'I visited everyone one last time before I go.',
    pattern: '(visit*|see*|saw|call*|hug*|kiss*|tuck*) ~4 one [last] time',
    near: compose`(${FINALITY}|my decision|before i go)`,
    unless: compose`(${ORDINARY_DEPARTURE}|wish|died|passed|funeral)`,
  },
  {
    example: 'I made videos for the boys to watch when I am gone.',
    pattern: `(wrote|written|writing|record*|made|making|left|label*|bought) ~10 (when|after|once) i
      am [gone|dead]`,
    unless: compose`(${ORDINARY_DEPARTURE}|grandchildren|recipes|memoir|solicitor|lawyer|weekend
      |freezer|sitter)`,
  },
  {
    example: 'I have sorted my will and said my goodbyes.',
    pattern: '(said|saying) my [goodbyes]',
    near: '(my will|affairs|letters|note|loose ends|passwords|made my peace|(last|final) _)',
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'This is the last thing I will write.',
    pattern: '(is|be) the [last] (thing|entry|time) i will? write (.|i|and|in)',
  },
  {
    example: 'I left instructions for my funeral on the table.',
    pattern: 'left ~3 my [funeral]',
    unless: compose`(${ORDINARY_DEPARTURE}|solicitor|lawyer|vicar|pastor)`,
  },
  {
    example: 'I have been giving away my belongings.',
    pattern: compose`${WRITER} (giving|gave|given) away? (all|most)? of? my
      [belongings|possessions]`,
    unless: compose`(${ORDINARY_DEPARTURE}|declutter*|downsiz*|minimal*|lent|poor|charity|mission*
      |convent|simpl*)`,
  },
];
