import { compose } from './pattern';

// Pattern fragments that both detectors use. pattern.ts describes the syntax.

export const PARTNER = '(husband|hubby|wife|partner|spouse|boyfriend|girlfriend|bf|gf|fianc*|ex)';

export const ADULT_RELATIVE = compose`(${PARTNER}|dad|daddy|father|mom|mum|mam|mama|mother|parents
  |step*|brother|sister|uncle|aunt*|cousin|grandma|grandpa|grandad|grandmother|grandfather|gran|nan
  |nana|in law|in laws)`;

export const OTHER_PERSON = compose`(${ADULT_RELATIVE}|son|daughter|nephew|niece|friend|neighbo*
  |colleague|coworker|classmate|roommate|student|patient|client|someone|man|woman|boy|girl|teen*
  |character)`;

export const AUXILIARY = '(am|is|are|was|were|be|been|has|have|had|do|did|will|would|could|still)';

/** Precedes a verb. Journals omit "I", so the writer is the subject unless another one is named. */
export const WRITER = compose`(?<!(not|never|no longer|he|she|they|who|nobody) ${AUXILIARY}?
  ${AUXILIARY}?|${OTHER_PERSON} ${AUXILIARY}? ${AUXILIARY})`;

/** A sentence boundary, or a word that shows that the preceding verb has no complement. */
export const CLAUSE_END = `(.|i|and|but|or|because|if|since|so
  (?!far|close|near|long|fast|early|late)|when (?!the|he|she|they)|it is|there is|that is|this is
  |anymore|no more|now|right now|today|tonight|lately|again|either|for real|at this point|at all|too
  |though|anyway|please|lord|god|jesus|nobody|nothing|everyone|everything|what|why
  |(most|some|these) (days|nights))`;

/** Weaker than CLAUSE_END: rules out only the words that usually start a complement. */
export const NO_COMPLEMENT = `(?!to|for (?!~2 (days|weeks|months|years|while|time|ages))|of|in|on|at
  |with|from|as|by|there|early|young|well|alone)`;
