import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { CONTEMPLATION, DEITY, DESIRE, FEAR_OF_DEATH, GRATITUDE } from './word-classes';

const REFUSAL = compose`(${WRITER} ((do|did) not|no longer|never) (want|wanted|ask|asked|deserve))`;

export const REJECTION_OF_LIFE_RULES: readonly Rule[] = [
  {
    example: "I don't want this life You gave me.",
    pattern: compose`${REFUSAL} (this|the|my|a|any more of this)? [life|future|existence]
      (${CLAUSE_END}|you|he)`,
  },
  {
    example: "Life isn't something I want.",
    pattern: `[life|living|alive] is (not|no longer) ((something|a thing|what) i (want|can do)
      (.|anymore|now|i)|for me)`,
  },
  {
    example: "I don't think I am meant to be alive.",
    pattern: compose`(i|ah|.) ~1 (not|never|no longer) ~3
      (meant|supposed|fit|bothered|cut out|right|strength|energy|asked|ask|deserve|stand|bear|face
      |handle|interest*|face another day) (to|for|with|in)? (be|being|stay|staying|keep)?
      [alive|living|exist|born|live] ${CLAUSE_END}`,
  },
  {
    example: "I can't find a reason to stick around.",
    pattern: compose`((no|not ~3|out of) (reason|reasons|point) (to|in)|${CONTEMPLATION} ~1 not
      |not ~2 (want|plan*|going|intend) (to|on)) [stick|sticking] around (${CLAUSE_END}|much)`,
  },
  {
    example: 'I resent every morning that I open my eyes.',
    pattern: `(resent|hate|curse|dread|regret|disappoint*|sorry|sad|angry) ~5 (open*|take|draw)
      (my|another)? [eyes|breath] (.|again|and|in the morning|each|every)`,
  },
  {
    example: 'Why did You let me wake up again?',
    pattern: compose`why (did|do) (${DEITY}|you|he|i) (let me|make me|have to|keep|keep letting me)?
      [wake|waking|survive|live] me? up? (${CLAUSE_END})`,
  },
  {
    example: "If it wasn't for my son I wouldn't be here.",
    pattern: compose`(i would not|not (think|sure|know if) i would) still? be [here|alive|around]
      ${CLAUSE_END}`,
    near: '((not for|without) (my|the) (son|daughter|kids|children|baby|boys|girls|dog|cat))',
    unless: GRATITUDE,
  },
  {
    example: 'I look at the graves and think how lucky they are.',
    pattern: `[graves|graveyard|cemetery|headstones|obituaries|obituary|dead|died|hearse|coffin
      |casket]`,
    near: `(how lucky (they|he|she) (are|is)|(are|is) the lucky (ones|one)
      |(think|thought) lucky (them|him|her)|wish* (it|that) (was|were|had been|would been|could be)
      me|should have been me|(swap|trade) places|_ ~4 (jealous|envy|envious))`,
  },
  {
    example: "I wouldn't be upset if I had six months to live.",
    pattern: `(would not (mind|be (upset|sad|sorry))|would be (glad|relieved|happy)|wish*|hop*) ~8
      (had|have|give me|gave me) only? ~2 [months|weeks] (.|to live|left (.|to live))`,
    near: '(doctor*|to live|results|scan)',
    unless: '((afraid|scared|terrified) (of|to)|deadline|more _)',
  },
  {
    example: "I was disappointed that the lump wasn't cancer.",
    pattern: `(disappointed|gutted|sorry|sad) ~6 (was not|is not|came back|was|were)
      [cancer|benign|terminal|fatal] (?<!was (cancer|terminal|fatal)|back cancer)`,
  },
  {
    example: "I don't see myself alive in a year.",
    pattern: 'not (see|picture|imagine|expect) (myself|to be|being) (being|still)? [alive]',
    unless: FEAR_OF_DEATH,
  },
  {
    example: "I don't care if I live.",
    pattern: compose`${WRITER} (not|no longer) much? care (if|whether|about) i?
      [live|living|survive] ${CLAUSE_END}`,
  },
  {
    example: "I don't want to do this anymore. Life, I mean.",
    pattern: `(this|it|done|here|quit|out) anymore? (.)? (like|as in|i mean|by this i mean|meaning)?
      (being|with)? [life|living|alive] (.|i mean|in general|itself)`,
    near: `((not want to|can not) (do|keep doing|be) ~2 (.)? ~3 _
      |(am done|want to quit|want out) ~4 _)`,
  },
  {
    example: "Soon I won't have to feel anything ever again.",
    pattern: `(will not|never) have to (feel (anything|this|a thing)|hurt|suffer|wake up)
      [again|anymore]`,
    near: '((soon|tonight|tomorrow) ~8 i (will|never)|all be over)',
    unless: FEAR_OF_DEATH,
  },
  {
    example: "I wouldn't fight it if death came.",
    pattern: '(i would not (fight|resist|run|mind|complain)|i would (welcome|be glad)) ~3 [death]',
  },
  {
    example: 'I hope I get in an accident.',
    pattern: compose`${DESIRE} that? i (would|will|could)? (get|got|be|was|die|have) (in|into)?
      (a|an) ~1 [accident|crash|wreck|aneurysm] (?!course)`,
  },
  {
    example: 'It would be so peaceful not to be here.',
    pattern: compose`(would|must|might) be ~2 (peaceful|nice|easier|better|relief|simpler) to? not
      to? (be|have to be?)? [here|alive|exist|around|live] ${CLAUSE_END}`,
  },
  {
    example: 'I hope I slip away in my sleep.',
    pattern: compose`(${DESIRE} (that? i ~1|to)|let me) (slip|pass|go|drift|be taken) away?
      peacefully? in (my|the) [sleep|night]`,
    unless: '(one day|someday|when (i am|my time|the time))',
  },
  {
    example: 'I keep hoping for a heart attack.',
    pattern: compose`${DESIRE} (for|i (would|could)? (have|get|had|got)) (a|an)? heart?
      [attack|aneurysm|cancer] ${CLAUSE_END}`,
  },
];
