import type { Rule } from '../rule';
import { CLAUSE_END, OTHER_PERSON, WRITER } from '../word-classes';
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
    unlessNear: `(${PUBLIC_TOPIC}|${OTHER_PERSON}|his|her|their)`,
  },
  {
    example: 'My wife has no idea that I think about suicide.',
    pattern: `(${CONTEMPLATION} (about|of|to|on)? commit*? |my|i (have|am)? (been|started)?
      |relapsed ~1|back to|wish* the) [suicide|selfharm|overdose|overdosing|overdosed|od]`,
  },
  {
    example: 'I could kill myself.',
    pattern: '[kill|killing|killed|hang|hanging|hanged|offing|topping|poison] myself',
  },
  {
    example: 'I might just off myself.',
    pattern: `(${CONTEMPLATION}|nearly|almost|from) (to|about|of|on)?
      [off|top|topped|end|ending|finish|shoot|shooting|drown|drowning|delete|deleting|erase|neck]
      myself`,
  },
  { example: 'I nearly did myself in.', pattern: '(do|doing|did|done) [myself] in' },
  { example: 'I could do away with myself.', pattern: '(do|doing|make) away with [myself]' },
  { example: 'I will put an end to myself.', pattern: 'an [end] to (myself|my own? life|it all)' },
  {
    example: 'I came close to taking my own life.',
    pattern: '(end|ending|ended|take|taking|took|taken) my own? [life]',
  },
  { example: 'Might end it all.', pattern: '[end|ending|ended] it all' },
  {
    example: 'I keep thinking about ending it.',
    pattern: `(${CONTEMPLATION} ~3|me from|(ways|how|easier|courage|nerve|guts) to|if i|nearly
      |almost|i (have|do) not|why not|i would have) [end|ending|ended] (it|things|everything)
      (${CLAUSE_END}|${PERMANENTLY}|last|this|every|all|soon|tomorrow|is|yet|on|more|a lot|before
      |after|myself|twice|once|would|they|the|my|~2 ago|by now)`,
    unlessNear: ENDABLE_THING,
  },
  {
    example: 'I just want to curl up and die.',
    pattern: `(${DESIRE}|${WRITER} (deserve|need|decided|plan*|intend*|tried|trying))
      (so much)? (is? to like?|that? i (could|would|will|might)?)? (~4 and)? [die]`,
  },
  {
    example: 'I have never wanted to die more.',
    pattern: 'never wanted to [die] (more|so|this|as)',
  },
  {
    example: 'I should just die.',
    pattern: '(i should|make i|(?<!not) let me|why can not i) ~2 [die]',
  },
  {
    example: 'I wish I was dead.',
    pattern: `${DESIRE} (~3 i (was|were|am|had|would|could) (be|drop|have)?|to? be|myself|to drop)
      [dead|died]`,
  },
  {
    example: 'I think about dying all the time.',
    pattern: `(${THOUGHT} ~2 (about|of)|(feel|feeling|felt) like) (being|my own?)? [dying|dead|death]
      (${CLAUSE_END}|all|every|a lot|more|most|as|keep|are|have|will not)`,
    unlessNear: `(${FEAR_OF_DEATH}|anxi*|funeral|resurrection|easter|lent
      |cross|sermon|ash)`,
  },
  {
    example: 'I am ready to die, nothing matters.',
    pattern: `${WRITER} (ready|going) to [die]`,
    near: DESPAIR,
    unlessNear: '(afraid|scared|fear*|terrif*|panic)',
  },
];
