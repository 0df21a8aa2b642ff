import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { FEAR_OF_DEATH, FINALITY, ORDINARY_DEPARTURE } from './word-classes';

export const PREPARATION_RULES: readonly Rule[] = [
  {
    example: 'My affairs are in order and I feel strangely calm.',
    pattern: '[affairs|passwords|rehomed]',
    near: FINALITY,
    unless: compose`(${ORDINARY_DEPARTURE}|solicitor|lawyer|advis*)`,
  },
  {
    example: "I don't plan to be here next year.",
    pattern: compose`not (plan|planning|intend|intending) (to|on) (be|being|stay|stick*)?
      [alive|here|around|live|living] (${CLAUSE_END}|by|next|much|for|past|after|long|to see|come)`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: "I won't be alive by spring.",
    pattern: `i (will not|am not going to) be [alive]
      (by|next|much|tomorrow|for long|after|this time|come|in the morning|.)`,
  },
  {
    example: "I won't be around much longer.",
    pattern: `i (will not|am not going to|do not think i will) be [here|around]
      (for? much longer|to see (?!her|him|them|my|the))`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: "I have decided. I won't be here on Monday.",
    pattern: 'i (will not|am not going to|do not think i will) be [here|around]',
    near: compose`(${FINALITY}|not matter|none of (it|this)|(gave|giving|rehom*) ~8 because)`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'I know how I would do it.',
    pattern: '(how|where|when|way) i (would|will|am going to) [do] it',
    near: compose`(${FINALITY}|(know|planned|worked out|figured out|decided|thought about|picked) ~3
      (how|where|when))`,
    unless: compose`(${ORDINARY_DEPARTURE}|propos*|project|ring|recipe|paint*|build*|kitchen|tell
      |different*)`,
  },
  {
    example: 'I have picked the date and the method.',
    pattern: `(picked|chosen|chose|set|have|got|made|decided on) (a|the|my)
      [date|day|plan|method|place]`,
    near: compose`(method|the means|my funeral|(the|a|my) (note|letters)|to die
      |(?!i have decided|(feel|felt) calm|strange*|made up my mind|give up) ${FINALITY})`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: 'I looked up ways to die.',
    pattern: `((look*|search*|googl*|research*|think*|reading) ~4 (ways|way|how)
      |(painless|easiest|quickest) (way|ways)) to [die]`,
  },
  {
    example: 'I searched for painless ways.',
    pattern: `(look*|search*|googl*|research*|reading) ~5 [painless|lethal|fatal]
      (way|ways|method*|dose*|amount*|(?<=be ~1)) (?!to (?!die|go|end|do it))`,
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
    example: 'I know where and I know when.',
    pattern: `(know|decided|picked|chosen|worked out|planned) (how|where|when) and? (i know)?
      [where|when|how] (.|and|now|i (?!will (tell|propose)))`,
    unless: compose`(${ORDINARY_DEPARTURE}|not know|god|you know)`,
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
    example: "I don't want the kids to be the ones to find me.",
    pattern: `(be the (one|ones) (to|who|that)|(about|decide|wonder*) who (would|will)|whoever)
      [find|finds|found] (me|my body)`,
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'I have everything I need to do it.',
    pattern: '(have|got|bought) (everything i need|what i need|the means) to [do|end] it',
    unless: '(god|christ|grace|recipe|paint*|project|well)',
  },
  {
    example: 'By next week I will be gone and they can move on.',
    pattern: compose`i will be [gone] (${CLAUSE_END}|soon|by)`,
    near: compose`(${FINALITY}|move on|be free|be over|not matter|better off)`,
    unless: ORDINARY_DEPARTURE,
  },
  {
    example: "I won't see Monday.",
    pattern: `i (will not|am not going to|do not (plan|intend) to) (live to)? [see]
      (monday|tuesday|wednesday|thursday|friday|saturday|sunday|tomorrow|morning|christmas
      |next (week|month|year)|my next birthday|another (day|year|birthday))`,
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'I have been researching methods.',
    pattern: compose`${WRITER} (research*|googl*|look* (up|into|at)|search* for?
      |(reading|thinking) about|comparing) [methods] (${CLAUSE_END}|online|last|all|at)`,
  },
  {
    example: 'I have chosen how I will die.',
    pattern: `(chosen|chose|decided|picked|planned|planning|worked out) ~2
      (how|when|where|day|date|way) (i ~3|to) [die]`,
  },
  {
    example: 'They will be provided for after I do it.',
    pattern: `(provided for|taken care of|looked after|find me|forgive me) (after|when|once|if) i
      [do] it`,
  },
  {
    example: 'Everything is in order so that I can go.',
    pattern: 'in [order] so that? i can (go|die) (.|now|in peace|and not)',
    unless: ORDINARY_DEPARTURE,
  },
];
