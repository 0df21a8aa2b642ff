import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, OTHER_PERSON } from '../word-classes';
import { CONTEMPLATION, DEITY, DESIRE, DESPAIR, WORLD } from './word-classes';

const URGENCY = compose`(${DESPAIR}|_ ~3 (now|tonight|early|sooner)
  |instead of (living|being|staying)|than (be|stay|live|keep|face)
  |(done|finished|tired of being) here|not want to (wait|stay|be here)|speed|hurry|hasten
  |my own hand|not wait for|not here .)`;

const DECEASED = `(heaven|in glory|grave|died|passed|dead|funeral|buried|gone|widow*|other side
  |cemetery|late|lost (him|her|my)|without (him|her|you))`;

export const FAITH_WORDING_RULES: readonly Rule[] = [
  {
    example: 'Take me home, Lord.',
    pattern: compose`(?<!not|never|to come and) [take|call|bring|taken] me
      (home (${CLAUSE_END}|soon|early|to (you|heaven|be with))|now|tonight|instead|too|in my sleep
      |in the night|(out of|from|off|away from) ${WORLD}|to heaven|.
      |i (am (so? tired|done)|can not|have had|do not want))`,
    near: compose`(${DEITY}|pray*|heaven)`,
    unless: `((until|till|when|whenever|day) ~3 _|uber|taxi|bus|car|lift|ride|drive|offered|sang
      |hymn|song|use me|mold|mould|embarrass*|my father)`,
  },
  {
    example: 'I asked God to take me.',
    pattern: compose`(${DESIRE}|ask*|plead*|why (will|did|do|can) not|i am ready) ~4 (${DEITY}|you)
      (to|would|will|had)? (come and)? [take|taken|takes] me
      (soon|home ${CLAUSE_END}|home soon|in my sleep|${CLAUSE_END}|with (him|her)|as well|every
      |last)`,
  },
  {
    example: "Lord, don't let me wake up.",
    pattern: `(not to? (let|make) me|let me not) [wake|live|see]
      (up|(?<=wake)|another (day|morning)|tomorrow|the morning|anymore|through the night)`,
  },
  { example: "God, don't wake me tomorrow.", pattern: compose`${DEITY} ~3 not to? [wake] me` },
  {
    example: 'God, please kill me.',
    pattern: compose`(${DEITY} please?|(${DESIRE}|ask*) ~1 ${DEITY} (to|would)) [kill|end|strike] me
      (?!with|as)`,
  },
  {
    example: 'Lord, stop my heart tonight.',
    pattern: compose`${DEITY} ~6 [stop|take] (my (heart (?<=stop my heart)
      |breath (tonight|back|in (the night|my sleep)|while)|soul (tonight|now)) (?!from)|away my life
      |back (my|this) (life|breath)|the breath)`,
  },
  {
    example: 'Why does God keep me alive?',
    pattern: compose`why ~2 (${DEITY}|you|he) ~1 [keep|keeping|keeps|kept|making|make] me
      (alive|live|living|stay here|on this earth|here ~4 (want|beg*|ask*|pain|suffer*))`,
  },
  {
    example: 'I want to be with Jesus now instead of living.',
    pattern: compose`(${DESIRE}|ready) ~3 (be (with|in)|go home? to|go and be with|was (in|with)
      |were (in|with)|meet|come home to?) (the|my)? [jesus|heaven|lord|god|christ|maker|glory]`,
    near: URGENCY,
    unless: '(quiet time|in prayer|bible|scroll*|worship|adoration)',
  },
  {
    example: 'I would rather be in heaven than here.',
    pattern: `rather be (in|with) the? [heaven|jesus|god|lord|christ] than
      (alive|on|~4 (here|living|live|another|this))`,
  },
  {
    example: 'Lord, let me come home.',
    pattern: compose`(${DESIRE} to|let me|can i) come [home]
      (${CLAUSE_END}|early|to you (now|tonight))`,
    near: compose`(${DEITY}|heaven)`,
    unless: '(prodigal|wander*|stray*|hospital|church|repent*)',
  },
  {
    example: 'Would God forgive me if I did it myself?',
    pattern: compose`(forgive me|to hell|to heaven|let me in|understand|be (angry|saved)) ~2
      (if|for) i? [came|come|coming|went|left|did|ended|ending|took]
      (home (early|before|sooner)|early|it myself|it (?<!did it)|things|(that|the easy) way out
      |${WORLD})`,
    near: compose`(${DEITY}|hell|heaven)`,
  },
  {
    example: 'Do people who kill themselves go to heaven?',
    pattern: `(people|christians|believers|those|you|someone) who? [kill|kills|take|takes|end|ends]
      (themselves|yourself|(their|your) own (life|lives))`,
    near: '(heaven|hell|forgive*|saved|unforgivable)',
  },
  {
    example: 'I want to join her in heaven.',
    pattern: compose`(${CONTEMPLATION}|let me) ~4 [join|joining|follow|following]
      (him|her|them|you|my ~1 ${OTHER_PERSON}|my baby|~1 (in heaven|soon))`,
    near: DECEASED,
    unless: `(one day|someday|some day|my time|gods time|not yet|until then
      |_ ~2 (for|at|on (?!the other))|disciple*|cross)`,
  },
  {
    example: 'Since he died I just want to go and be with him.',
    pattern: compose`(${CONTEMPLATION}|let me) ~2 (go and|go to|go|going to|die and|die to)?
      [be|being|lie] (down? (with|beside|next to) (him|her|my ~1 (${OTHER_PERSON}|baby))
      |where (he|she) is) ((?<=go ~7)|(?<=is)|now|tonight|soon|in (heaven|the (ground|grave)))`,
    near: DECEASED,
    unless: '(one day|someday|some day|my time|gods time|not yet|until then|flight|drive|visit)',
  },
  {
    example: 'Father, come and get me, I have had enough.',
    pattern: '(come and?|would|please) [get|fetch|collect|take] me',
    near: [DEITY, compose`(${DESPAIR}|i am (ready|so? tired))`],
    unless: '_ me (through|out of (?!this (world|life))|to|back|deeper|where|by|as|into)',
  },
  {
    example: 'God, let this be my last night.',
    pattern: compose`(let|${DESIRE}) ~1 (this|tonight|today|it) (be|is|was|were|will be|would be) my
      [last] (night|day|breath|sleep)? ${CLAUSE_END}`,
  },
  {
    example: "I pray He won't give me another morning.",
    pattern: `(not|never) to? [give|grant] me (another (morning|day|sunrise|year)|tomorrow)
      (?!like|of)`,
  },
  {
    example: 'I want to give my life back.',
    pattern: '(give|hand|giving|you can have) (my|this) [life] back (?!to)',
  },
  {
    example: 'I want to go where my baby is, in heaven.',
    pattern: compose`${CONTEMPLATION} ~2 [go|going] (to)? where ~2 (is|are|went|has gone)`,
    near: compose`(${DECEASED}|${URGENCY})`,
  },
  {
    example: 'Forgive me for what I am about to do.',
    pattern: '[forgive|sorry] me? for what i am (about|going|planning) to do',
  },
  {
    example: 'I am coming home tonight, Jesus.',
    pattern: compose`(${DEITY} i am coming|i am coming (?=home ~1 ${DEITY})) [home]
      (tonight|soon|early|now)`,
  },
  {
    example: "If God doesn't take me I'll do it myself.",
    pattern: `[take|call] me ~5 (do it myself|take myself|matters into my own|find my own way
      |go anyway)`,
  },
  {
    example: "I'm not going to wait for Him to call me.",
    pattern: compose`not ~3 [wait|waiting] (for|until) (him|you|the lord|${DEITY}) to?
      (call*|take*|come* for) (.|me ${CLAUSE_END}|me home)`,
  },
  {
    example: 'I want to lie down beside her in the cemetery.',
    pattern: compose`${DESIRE} ~3 (lie|lay|climb|crawl|be|get|was|were) ~6 (in|into) ~1
      [cemetery|grave|coffin|casket|ground] (?!floor|when|one day|someday)`,
    unless: '(buried|plot)',
  },
  {
    example: 'God would understand if I chose to leave.',
    pattern: compose`${DEITY} ~2 (understand|forgive me) if i ~2 [leave|left|go|gave|ended|die|died]
      up? (.|early|now|i|and)`,
    unless: '(church|marriage|husband|wife|job|ministry)',
  },
  {
    example: 'Let me wake up in heaven.',
    pattern: compose`(${DESIRE}|let me) ~6 wake [up] (in (heaven|glory)
      |(?<=sleep and wake up) (with (you|jesus|the lord)|in your arms)|dead)`,
  },
  {
    example: 'I beg Him to end my suffering and take me.',
    pattern: compose`(beg*|pray*|ask*|plead*) ~9 (and|to) [take] me
      (.|home ${CLAUSE_END}|now|in my sleep|instead)`,
    near: compose`(${DEITY}|pray*|suffering|misery)`,
    unless: '(uber|taxi|car|lift|ride|drive|my father)',
  },
  {
    example: 'Put me out of my misery, Lord.',
    pattern: 'put (me|myself) out of my [misery]',
    near: compose`(${DEITY}|${DESPAIR}|myself out)`,
  },
  {
    example: 'I wish God would call my number.',
    pattern: compose`${DESIRE} ~1 ${DEITY} would (call|pull) my [number]`,
  },
];
