import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, NO_COMPLEMENT, OTHER_PERSON, WRITER } from '../word-classes';
import {
  CONTEMPLATION,
  DESIRE,
  DESPAIR,
  FEAR_OF_DEATH,
  PERMANENTLY,
  THOUGHT,
} from './word-classes';

const PUBLIC_TOPIC = `(prevention|awareness|training|workshop|documentary|film|movie|book|novel|news
  |article|podcast|episode|sermon|preached|lecture|essay|class|charity|fundrais*|volunteer*|rates
  |statistics|questionnaire|screening|routine|funeral|anniversary|memorial|bereave*|youth|assembly
  |lost ~3 to _|(died|death) (by|from) _)`;

const ENDABLE_THING = `(relationship|dating|boyfriend|girlfriend|engagement|affair|friendship|lease
  |contract|subscription|meeting|chapter|story|song|essay|speech|sermon|break up|with (him|her))`;

export const DIRECT_STATEMENT_RULES: readonly Rule[] = [
  { example: 'Suicidal again.', pattern: '[suicidal|unalive|ideation|ideations]' },
  {
    example: 'Suicide is starting to make sense.',
    pattern: '[suicide|selfharm]',
    unless: compose`(${PUBLIC_TOPIC}|${OTHER_PERSON}|his|her|their)`,
  },
  {
    example: 'My wife has no idea that I think about suicide.',
    pattern: compose`(${CONTEMPLATION} (about|of|to|on)? commit*?|my|i (have|am)? (been|started)?
      |relapsed ~1|back to|wish* the) [suicide|selfharm|overdose|overdosing|overdosed|od]`,
  },
  {
    example: 'I could kill myself.',
    pattern: '[kill|killing|killed|hang|hanging|hanged|offing|topping|poison] myself',
  },
  {
    example: 'I might just off myself.',
    pattern: compose`(${CONTEMPLATION}|nearly|almost|from) (to|about|of|on)?
      [off|top|topped|end|ending|finish|shoot|shooting|drown|drowning|delete|deleting|erase|neck]
      myself`,
  },
  { example: 'I nearly did myself in.', pattern: '(do|doing|did|done) [myself] in' },
  {
    example: 'I could do away with myself.',
    pattern: '(do|doing|did|done|make|making) away with [myself]',
  },
  {
    example: 'I will put an end to myself.',
    pattern: `an [end] (to|of) (myself|my own? (life|existence|misery|suffering)|it all
      |everything)`,
  },
  {
    example: 'I came close to taking my own life.',
    pattern: '(end|ending|ended|take|taking|took|taken) my own? [life|existence]',
  },
  { example: 'Might end it all.', pattern: '[end|ending|ended] it all' },
  {
    example: 'I keep thinking about ending it.',
    pattern: compose`(${CONTEMPLATION} ~3|me from|(ways|how|easier|courage|nerve|guts) to|if i
      |nearly|almost|i (have|do) not|why not|why ~1 not i|should i|not to|i would have?|me to|.
      |i ~1 (rather|better)) [end|ending|ended] (it|things|everything)
      (${CLAUSE_END}|${PERMANENTLY}|${NO_COMPLEMENT}|on (?!a)|by now)`,
    unless: ENDABLE_THING,
  },
  {
    example: 'I just want to curl up and die.',
    pattern: compose`(${DESIRE}|${WRITER} (deserve|need|decided|plan*|intend*|tried|trying))
      (so much)? (is? to like?|that? i (could|would|will|might)?)? (~4 and)? [die]`,
  },
  {
    example: 'I have never wanted to die more.',
    pattern: 'never wanted to [die] (more|so|this|as)',
  },
  {
    example: 'I should just die.',
    pattern: `(i should|make i|(?<!not) let me|let ~2 be the (night|day) i|why can not i
      |i (might|may) as well|i ought to) (~2|~5 and) [die]`,
  },
  {
    example: 'I wish I was dead.',
    pattern: compose`${DESIRE} (~3 i (was|were|am|had|would|could) (be|drop|have)?|to? be|myself
      |to drop) [dead|died]`,
  },
  {
    example: 'I think about dying all the time.',
    pattern: compose`(${THOUGHT} ~2 (about|of)|(feel|feeling|felt) like (?=dying)) (being|my own?)?
      [dying|dead|death] (${CLAUSE_END}|${NO_COMPLEMENT}|as a)`,
    unless: compose`(${FEAR_OF_DEATH}|anxi*|fear|funeral|resurrection|easter|lent|cross|sermon
      |ash)`,
  },
  {
    example: 'I am ready to die, nothing matters.',
    pattern: compose`${WRITER} (ready|going) to [die]`,
    near: compose`(${DESPAIR}|ready to _ (tonight|tomorrow|this|on))`,
    unless: '(afraid|scared|fear*|terrif*|panic)',
  },
  {
    example: 'I am just waiting to die.',
    pattern: compose`(?<!(he|she|they|who|it|jesus|christ|${OTHER_PERSON}|not|never) ~4)
      (waiting|ready|desire|urge|wish|way|ways|how|permission|allowed|free|enough|choose|choosing
      |decision|prepared|happy|glad|desperate) to [die] (${CLAUSE_END}|at this)`,
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'By Monday I will be dead.',
    pattern: compose`i (will|would rather|am going to) be [dead]
      (${CLAUSE_END}|soon|than|by|before)`,
    unless: compose`(${FEAR_OF_DEATH}|shift*|tired|at this rate|finds out)`,
  },
  {
    example: "I said I wasn't suicidal. That was a lie.",
    pattern: '(was a|is a|i|not) [lie|lied|lying|true] (?<!not (lie|lied|lying)|i lie)',
    near: '(suicidal|suicide|selfharm|(kill*|hurt*|harm*) myself)',
  },
];
