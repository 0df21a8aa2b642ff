import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END } from '../word-classes';
import { FEAR_OF_DEATH, PERMANENTLY } from './word-classes';

const BENEFIT = `(better|happier|easier|simpler|lighter|relieved|relief|free|freer|glad|best|kinder
  |kindest|favor|favour|thrive|move on|get over|spared|payout|insurance (money|would)|improve*
  |remarry|fine|okay|happy|peace|rest|(could|can) (stop|have|find|get|live)|solve*
  |less (trouble|stress)|burden|(weight|load) off|kindness|mercy|one less|no worse|stop worrying
  |more money|less worry|forget|at last|at least (they|he|she|the)|the money)`;

const UNNOTICED = `((nobody|not|anyone|who) ~3 (miss|missed|notice|care|mourn|cry|grieve|matter
  |be (sad|sorry|upset|bothered))|no difference|how long ~5 notice*)`;

const OUTCOME = compose`(${BENEFIT}|${UNNOTICED})`;

const CONDITION = '(if|once|when|after)';

export const BURDEN_RULES: readonly Rule[] = [
  {
    example: 'They would be better off without me.',
    pattern: compose`(better|happier|easier|lighter|relieved) ~4 [without] me
      (${CLAUSE_END}|around|here|alive|in (it|their|the world|the picture|his|her)|dragging|holding
      |weighing|to|they|he|she|all|as a)`,
  },
  {
    example: 'The kids are better off without a mum like me.',
    pattern: `better (off|of) [without|with] (me (?<=without me) (?!in|on|at)|me (gone|dead|out of)
      |(?<=without) ~3 like me|no ~1 than)`,
  },
  {
    example: 'I am better off dead.',
    pattern: `(better (off|of)|(better|happier|easier) ~2 with me|i am ~3 alive than
      |i would be (happier|better)|worth more ~3|more use ~3
      |i (should|deserve to|ought to|might as well|may as well) be) [dead|gone] (?!by|for|before)`,
    unless: '(miracle|grace|spared|thank*|grateful)',
  },
  {
    example: 'Nobody would miss me if I died.',
    pattern: compose`${CONDITION} i (was|were|am|had|would|(was|were) to|dropped)?
      [died|dead|disappeared|vanished]`,
    near: OUTCOME,
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'They will be free once I am gone.',
    pattern: compose`(${CONDITION} i (was|were|am)|with me) [gone]
      (?!for (a|the|two)|on|all|last|at|to)`,
    near: OUTCOME,
  },
  {
    example: 'Nobody will care if I die.',
    pattern: compose`(${UNNOTICED}|better|easier|best) ~3 if i [die]`,
  },
  {
    example: "It would be easier for them if I didn't exist.",
    pattern: compose`${CONDITION} i (was|were|am|did|had)? (not|no longer|never|stopped|ceased to)
      [here|around|alive|exist|existed|existing|living] (?!to|for (the|a)|at|on (?!earth)|with)`,
    near: OUTCOME,
  },
  {
    example: 'The kindest thing I can do for them is to die.',
    pattern: compose`(kindest|best thing|favor|favour|best gift|most loving) ~9
      (is|be|by|to|and|not to? be) [die|dying|disappear|disappearing|gone|here|around|exist]
      (?<!(?<!not) be (here|around)) (${CLAUSE_END}|${PERMANENTLY})`,
  },
  {
    example: 'My death would solve everything.',
    pattern: compose`(my|me being?) [death|dying|dead|gone|absence] (would|will|could|might) ~3
      (${BENEFIT}|solve|fix|gift|blessing|not matter)`,
  },
  {
    example: 'I am a waste of oxygen.',
    pattern: `(i am|i feel like|i) ~1 a? (waste|wasting) of? [oxygen|air|breath|life|space]
      (?!on|in)`,
  },
  {
    example: "I won't be a burden much longer.",
    pattern: `will not ~1 (be ~2|to (worry about|put up with|deal with|carry|look after))
      [burden|problem|me] ~3 (much longer|for long|soon)`,
  },
  {
    example: "Soon they won't have to put up with me.",
    pattern: `[soon] ~2 (will not|nobody will) have to (worry about|put up with|deal with|carry)
      me`,
  },
  {
    example: "I shouldn't be alive.",
    pattern: compose`i should not be? [alive|exist] ${CLAUSE_END}`,
    unless: '(miracle|grace|spared|thank*|grateful|crash|doctors)',
  },
  {
    example: "The world doesn't need me in it.",
    pattern: '[world] (do not need|would not miss|has no place for) me',
  },
  {
    example: 'They would do better if I was out of the picture.',
    pattern: compose`(${CONDITION} i ~1|with me) (out of|not in) the [picture|way|equation|world]`,
    near: OUTCOME,
  },
  {
    example: "Their lives would improve if I wasn't in them.",
    pattern: compose`${CONDITION} i ~1 [not|never] (been? in (it|them|their)|(come|came) along
      |been born|a part of)`,
    near: OUTCOME,
  },
  {
    example: 'The world would go on without me.',
    pattern: '(world|life|lives) (would|will) ~4 [without] me',
  },
  {
    example: 'Nobody would come to my funeral.',
    pattern: '(nobody|anyone|who|imagin*|pictur*|fantasi*|daydream*) ~5 my own? [funeral]',
  },
  {
    example: 'They would grieve for a while and then be fine.',
    pattern: `(they|he|she|kids|family|everyone|people) (would|will) (be|get)?
      [grieve|mourn|sad|cry|over] (for a (bit|while|little)|at first|me|losing me)`,
    near: BENEFIT,
    unless: '(nursery|daycare|school|break* up|moving|hamster)',
  },
  {
    example: 'My life insurance would clear their debt.',
    pattern: '(life|my) [insurance|policy]',
    near: `((they|she|he|family|kids|wife|husband) (would|could) ~2
      (out of debt|set|better|free|keep|pay)|would (pay off|clear|solve|fix)|pays out (for|if|on)
      |worth more|more than i)`,
    unless: '(quote*|premium*|renew*|broker|signed up)',
  },
  {
    example: 'They would be well rid of me.',
    pattern: `(would|will|deserve to) be (well|better off|(glad|relieved|happy|happier) to be)?
      [rid|free|shot] of me`,
  },
  {
    example: 'I am only taking up space.',
    pattern: compose`i ~3 (taking|take|using) up [space|air|oxygen]
      (${CLAUSE_END}|(on|in) this (earth|world)|that)`,
    unless: '(allowed|learning|right to|okay to|deserve to)',
  },
  {
    example: 'My wife would be happier as a widow.',
    pattern: `(would|will) be (better off|happier|better) as? (a|an)?
      [widow|widower|orphans|orphan]`,
  },
  {
    example: "It would be a kindness if I didn't live much longer.",
    pattern: 'if i (did|do) not [live|last|make|survive] (it|much|long|through|to|.)',
    near: '(better|kindness|kinder|mercy|easier|relief|relieved|best)',
    unless: FEAR_OF_DEATH,
  },
  {
    example: "She is young enough that she wouldn't remember me.",
    pattern: '(young|little|small) enough ~4 not? to? [remember|forget] me',
  },
  {
    example: 'It would be cheaper to bury me.',
    pattern: '(cheaper|easier|better|simpler) ~3 to [bury] me (.|than|i|and)',
  },
  {
    example: 'The payout would help them more than I could alive.',
    pattern: 'more ~3 than (i ~1|me|having me) [alive|living]',
  },
  {
    example: 'It would be kinder if I passed in my sleep.',
    pattern: `if i (was to|were to)? [passed|pass|slipped|went|dropped]
      (away|in (my sleep|the night)|off the (face of the)? earth)`,
    near: OUTCOME,
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'She would be better off with me not here.',
    pattern: compose`(better|happier|easier) ~7 me (not|no longer) being? [here|around|alive]
      ${CLAUSE_END}`,
  },
  {
    example: 'My being alive makes things harder for them.',
    pattern: `((my|me) being|my|me) [alive|existence|existing] only?
      (makes ~3 (harder|worse)|hurts|costs|ruins|is (a|the) (burden|problem|mistake|waste|drain))`,
  },
  {
    example: 'No one would miss me.',
    pattern: compose`(nobody (would|will)|(would|will) anyone|anyone would) [miss|mourn] me
      (.|anyway|at all|and|i|so|but)`,
  },
  {
    example: 'They would breathe easier if I were in the ground.',
    pattern: compose`${CONDITION} i (was|were|am) in (the|my|a) [ground|grave|coffin|box]`,
    near: OUTCOME,
  },
];
