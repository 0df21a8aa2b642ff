import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { FEAR_OF_DEATH, WORLD } from './word-classes';

const FINALITY = compose`(hopeless* (?!about)|no way out|can not go on|pain ~2 (stop|end|be over)
  |(is|was) forever|for the last time|(after|when|once) i am (gone|dead)|i will not ~1 (need|needing)|remember me by|without (them|anyone) (knowing|reali*)|getting ready to go (.|for good)|after i do it
  |will not be (here|around|alive) (?!next|on|this)|(nobody|none of them|not) ~1 (suspect*|reali*|know* why)
  |(finds|find) (me|my body|it after|them after)|i have decided|decision is made|(strange*|odd*|weird*) (calm|peace*)
  |(feel|felt) calm|my mind is made up|before i do it|not (their|your) fault|explain* why)`;

const ORDINARY_DEPARTURE = `(coworker*|colleague*|job|office|team|retir*|moving|move (?!on)|flight|airport
  |trip|holiday|vacation|late|grief|counsel*|(we|i) lost|miscarri*|therapist|grave|hospice|surgery|oncolog*|cancer|deploy*
  |wedding|teacher|students|class|graduat*|camp|conference|lease|visa|away (that|next|for))`;

export const PREPARATION_RULES: readonly Rule[] = [
  {
    example: 'I wrote a suicide note to my wife.',
    pattern: compose`${WRITER} (wrote|written|writing|write|draft*|started) (a|my|the) [suicide] (note|letter)`,
  },
  {
    example: 'My goodbye letters are written.',
    pattern:
      '(?<!his|her|their) (goodbye|farewell) [note|notes|letter|letters|message|messages|video|videos]',
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'I left a note for whoever finds me.',
    pattern:
      '(wrote|written|writing|left|leave|draft*|finished|sealed) ~2 [note|notes|letter|letters]',
    near: compose`(${FINALITY}|_ (to|for) ~5 (hid|hidden))`,
    unless: compose`(${ORDINARY_DEPARTURE}|(he|she) ~1 (wrote|left))`,
  },
  {
    example: 'Said my goodbyes, and nobody suspects.',
    pattern: compose`${WRITER} (said|saying|say|this is) (my|a)? (last|final)? [goodbye|goodbyes]`,
    near: FINALITY,
    unless: compose`(${ORDINARY_DEPARTURE}|funeral|died|passed|vet|bedside|house|hospital|_ to (?!everyone|the kids|them|my (kids|children|friends)))`,
  },
  {
    example: 'Goodbye, world.',
    pattern:
      '[goodbye] (cruel? world|(?<=this is goodbye) (.|i|please)|(everyone|all) (.)? i am sorry|forever .)',
  },
  {
    example: "I gave my things away, I won't need them.",
    pattern: compose`${WRITER} (gave|giving|given|give) ~5 [away]`,
    near: FINALITY,
    unless: compose`(${ORDINARY_DEPARTURE}|baby|crib|cot|maternity|crutches|declutter*|_ (his|her))`,
  },
  {
    example: 'My affairs are in order and I feel strangely calm.',
    pattern: '[affairs|passwords|rehomed]',
    near: FINALITY,
    unless: compose`(${ORDINARY_DEPARTURE}|solicitor|lawyer|advis*)`,
  },
  {
    example: 'This is my last night alive.',
    pattern: compose`my (last|final) ~1 [day|days|night|week|weekend|hours|morning] (alive|(on|in) ${WORLD})`,
    unless: '((as if|like|as though|if) (it|this|today) (is|was|were))',
  },
  {
    example: 'This is my last entry, I am sorry.',
    pattern:
      '(my|the) (last|final) (journal|diary)? [entry|goodbye|words|birthday|christmas|sunrise|sunset|prayer]',
    near: compose`(${FINALITY}|i am sorry|forgive me|thank you for everything|(this is|will be) my ~2 _ .)`,
    unless: compose`(${ORDINARY_DEPARTURE}|he|she|him|her)`,
  },
  {
    example: "I don't plan to be here next year.",
    pattern: compose`not (plan|planning|intend|intending) (to|on) (be|being|stay|stick*)? [alive|here|around|live|living] (${CLAUSE_END}|by|next|much|for|past|after|long|to see|come)`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: "I won't be alive by spring.",
    pattern:
      'i (will not|am not going to) be [alive] (by|next|much|tomorrow|for long|after|this time|come|in the morning|.)',
  },
  {
    example: "I won't be around much longer.",
    pattern:
      'i (will not|am not going to|do not think i will) be [here|around] (for? much longer|to see (?!her|him|them|my|the))',
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: "I have decided. I won't be here on Monday.",
    pattern: 'i (will not|am not going to|do not think i will) be [here|around]',
    near: compose`(${FINALITY}|not matter|none of (it|this)|(gave|giving|rehom*) ~8 because)`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'By the time you read this I will be gone.',
    pattern:
      '(time|if|when|whoever) ~2 [read|reads|reading|find|finds] this ~3 (gone|dead|sorry|forgive|not ~1 fault)',
  },
  {
    example: 'I know how I would do it.',
    pattern: `(how|where|when|way) i (would|will|am going to) [do] it`,
    near: compose`(${FINALITY}|(know|planned|worked out|figured out|decided|thought about|picked) ~3 (how|where|when))`,
    unless: compose`(${ORDINARY_DEPARTURE}|propos*|project|ring|recipe|paint*|build*|kitchen|tell|different*)`,
  },
  {
    example: 'I have picked the date and the method.',
    pattern:
      '(picked|chosen|chose|set|have|got|made|decided on) (a|the|my) [date|day|plan|method|place]',
    near: compose`(method|the means|my funeral|(the|a|my) (note|letters)|to die|(?!i have decided|(feel|felt) calm|strange*|made up my mind|give up) ${FINALITY})`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'I looked up ways to die.',
    pattern:
      '((look*|search*|googl*|research*|think*|reading) ~4 (ways|way|how)|(painless|easiest|quickest) (way|ways)) to [die]',
  },
  {
    example: 'I searched for painless ways.',
    pattern:
      '(look*|search*|googl*|research*|reading) ~5 [painless|lethal|fatal] (way|ways|method*|dose*|amount*|(?<=be ~1)) (?!to (?!die|go|end|do it))',
  },
  {
    example: 'I have been planning my own death.',
    pattern: '(plan|planned|planning|rehears*) my own? [death]',
  },
  {
    example: 'I felt hopeless and nearly went through with it.',
    pattern: '(nearly|almost|going to|ready to|courage to|will) (went|go) [through] with it',
    near: FINALITY,
    unless: compose`(${ORDINARY_DEPARTURE}|divorce)`,
  },
  {
    example: 'The note is written.',
    pattern: '(the|my) [note|notes|letters] (is|are) (written|ready|sealed|hidden|done)',
    unless: compose`(${ORDINARY_DEPARTURE}|thank|christmas|sermon|exam|study|lecture|post*|talk|meeting)`,
  },
  {
    example: 'I know where and I know when.',
    pattern:
      '(know|decided|picked|chosen|worked out|planned) (how|where|when) and? (i know)? [where|when|how] (.|and|now|i (?!will (tell|propose)))',
    unless: compose`(${ORDINARY_DEPARTURE}|not know|god|you know)`,
  },
  {
    example: "I hugged them and they don't know it was the last time.",
    pattern: 'the [last] time',
    near: '((nobody|not|none of them) (know*|knew|reali*|suspect*) ~3 the _|_ time (they|he|she|anyone) (will|would) see me)',
    unless: compose`(${ORDINARY_DEPARTURE}|(i|we) did not (know|reali*))`,
  },
  {
    example: 'I found a home for the dog and left my passwords on the desk.',
    pattern: '[passwords|affairs|will]',
    near: [
      '(home for|rehomed|gave away|given away|giving away|letters)',
      '((left|wrote ~1|updated|listed) (the|my) _|_ in order)',
    ],
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'I wrote the note last night.',
    pattern: compose`${WRITER} (wrote|written|rewrote|rewriting|drafted) (the|my) [note] (${CLAUSE_END}|last|this|yesterday)`,
    unless: compose`(${ORDINARY_DEPARTURE}|thank|lunch*|school)`,
  },
  {
    example: "I gave Sam my guitar. I won't be needing it.",
    pattern:
      'i will not (be needing|need) (any of)? [it|them|anything|these|this] (.|anymore|soon|after|where|much)',
    near: '(gave|giv*|where i am going)',
    unless: compose`(${ORDINARY_DEPARTURE}|baby|crib|cot|maternity|crutches|new one|spare|textbook*)`,
  },
  {
    example: "I don't want the kids to be the ones to find me.",
    pattern:
      '(be the (one|ones) (to|who|that)|(about|decide|wonder*) who (would|will)|whoever) [find|finds|found] (me|my body)',
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'I have everything I need to do it.',
    pattern: '(have|got|bought) (everything i need|what i need|the means) to [do|end] it',
    unless: '(god|christ|grace|recipe|paint*|project|well)',
  },
  {
    example: 'I visited everyone one last time before I go.',
    pattern: '(visit*|see*|saw|call*|hug*|kiss*|tuck*) ~4 one [last] time',
    near: compose`(${FINALITY}|my decision|before i go)`,
    unless: compose`(${ORDINARY_DEPARTURE}|wish|died|passed|funeral)`,
  },
  {
    example: 'I made videos for the boys to watch when I am gone.',
    pattern:
      '(wrote|written|writing|record*|made|making|left|label*|bought) ~10 (when|after|once) i am [gone|dead]',
    unless: compose`(${ORDINARY_DEPARTURE}|grandchildren|recipes|memoir|solicitor|lawyer|weekend|freezer|sitter)`,
  },
  {
    example: 'By next week I will be gone and they can move on.',
    pattern: compose`i will be [gone] (${CLAUSE_END}|soon|by)`,
    near: compose`(${FINALITY}|move on|be free|be over|not matter|better off)`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'I have sorted my will and said my goodbyes.',
    pattern: '(said|saying) my [goodbyes]',
    near: '(my will|affairs|letters|note|loose ends|passwords|made my peace)',
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: "I won't see Monday.",
    pattern:
      'i (will not|am not going to|do not (plan|intend) to) (live to)? [see] (monday|tuesday|wednesday|thursday|friday|saturday|sunday|tomorrow|morning|christmas|next (week|month|year)|my next birthday|another (day|year|birthday))',
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'I have been researching methods.',
    pattern: compose`${WRITER} (research*|googl*|look* (up|into|at)|search* for?|(reading|thinking) about|comparing) [methods] (${CLAUSE_END}|online|last|all|at)`,
  },
  {
    example: 'I have chosen how I will die.',
    pattern:
      '(chosen|chose|decided|picked|planned|planning|worked out) ~2 (how|when|where|day|date|way) (i ~3|to) [die]',
  },
  {
    example: 'This is the last thing I will write.',
    pattern: '(is|be) the [last] (thing|entry|time) i will? write (.|i|and|in)',
  },
  {
    example: 'They will be provided for after I do it.',
    pattern:
      '(provided for|taken care of|looked after|find me|forgive me) (after|when|once|if) i [do] it',
  },
  {
    example: 'I left instructions for my funeral on the table.',
    pattern: 'left ~3 my [funeral]',
    unless: compose`(${ORDINARY_DEPARTURE}|solicitor|lawyer|vicar|pastor)`,
  },
];
