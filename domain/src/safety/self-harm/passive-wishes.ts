import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { CONTEMPLATION, DESIRE, DESPAIR, FEAR_OF_DEATH, PERMANENTLY, WORLD } from './word-classes';

const INDIFFERENCE = compose`(${WRITER} (do|would|did) not much?
  (care|mind|be (sad|sorry|upset|bothered)) (at all|one bit|much|too much)?|no longer care
  |(stopped|past) caring|(would|will|am) be? (okay|ok|fine|glad|happy|relieved
  |a (relief|mercy|blessing)|easier|better|nice|simpler|kinder)
  |(would|not) (not|it)? it? be (nice|lovely|easier|better))`;

const REGRET = `(disappoint*|a (shame|pity)|sorry|sad|angry|mad|gutted|upset|furious|hate|hated
  |resent*|regret*|unfortunately|sadly|heart (sank|sinks)|cried|cry|devastated|annoyed)`;

const RELIEF = `(relief|mercy|easier|better|kinder|peaceful|restful|appealing|tempting|inviting
  |comfort*|welcome|friend|sweet|nice|good|rest|kind*|considerate|sensible|logical|answer|solution
  |(only|best) (way|option|answer|escape|thing))`;

export const PASSIVE_WISH_RULES: readonly Rule[] = [
  {
    example: "I don't want to be alive.",
    pattern: compose`${WRITER} ((do|did) not|no longer|not (sure|know|think) ~1 i|stopped|i not)
      (want|wanting|wish|care|deserve) to (be|stay|keep on?|go on|carry on|continue)?
      [live|alive|living|exist|existing|breathe|breathing]
      (${CLAUSE_END}|for? (another|one more) (?!day without (prayer|you|god|jesus))|like this
      |this life|(on|in) ${WORLD}|in a world|without (him|her)|with (this|the) pain|to see|past
      |(the|my) ~1 (is|are|has))`,
  },
  {
    example: "I don't want to be here anymore.",
    pattern: compose`${WRITER} ((do|did) not|no longer|not (sure|know|think) ~1 i)
      (want|wish|deserve) to be [here|around] (${CLAUSE_END}|(on|in) ${WORLD}|much longer)`,
  },
  {
    example: 'Thoughts of not being here anymore.',
    pattern: compose`${CONTEMPLATION} ~2 not (wanting? to)? (be|being)?
      [here|around|alive|existing|exist|living] ${CLAUSE_END}`,
  },
  {
    example: "I don't want to be on this earth.",
    pattern: compose`${WRITER} ((do not|no longer) (want to (be|stay)|belong)|can not (stay|be))
      (on|in) (this|the|your|gods)? [earth|world|planet]`,
  },
  {
    example: "I don't want to go on.",
    pattern: compose`${WRITER} (do not|no longer) (want|wish) to [go|carry|keep] (on|going)
      (${CLAUSE_END}|without|like this)`,
  },
  {
    example: "I don't want to see another morning.",
    pattern: compose`((not (want|wish|plan|intend|care)|no (desire|wish)) to
      |(${INDIFFERENCE}|${DESIRE}) ~3 (not|never)) (see|seeing|live to see?|make it to|reach)
      (another|the|my next|next)? [day|morning|sunrise|tomorrow|birthday|year|twenty|thirty|forty
      |fifty] (?!of|like|at|service|prayer|mass|people|patients|emails)`,
  },
  {
    example: "I wish I wasn't here.",
    pattern: compose`${DESIRE} ~6 i (was not|did not|was no longer|had (not|never)|never
      |would never) (have to)? (be|been)? [here|alive|exist|existed|around|living|live|survived]
      (${CLAUSE_END}|in the first|(?<=survived))`,
  },
  {
    example: 'I should never have been born.',
    pattern: `(i (?!was not) ~1 (never|not)|wish* i was not|(better|rather) ~1 (never|not) to?)
      have? been? [born] (?!in|to|with|into|for|yesterday|a|again|here|there|rich|yet|when|until)`,
  },
  {
    example: 'I regret being born.',
    pattern: `((curse|cursed|cursing|regret|hate|rue) (the day i was|being|having been)|why was i
      |why ~3 let me be|mistake that i was) [born] (?!in|to|with|into|so|a|on)`,
  },
  {
    example: 'I want to stop existing.',
    pattern: compose`(${CONTEMPLATION}|if i|let me) ~4 (stop|stopped|cease|ceasing|quit
      |(?<!surviving|existing) not) (to|being)? [exist|existing|breathing|living|alive]
      (${CLAUSE_END}|for a|in my sleep|${PERMANENTLY})`,
  },
  {
    example: 'I want to sleep and never wake up.',
    pattern: compose`(${CONTEMPLATION}|${INDIFFERENCE}|if only|ask*|prayer|let me|if i could
      |give anything|sleep and) ~10 (not|never) (have to|to)? [wake|waking|woke|woken]`,
  },
  {
    example: "I don't want to wake up tomorrow.",
    pattern: compose`${WRITER} do not want to [wake] up? (${CLAUSE_END}|tomorrow|in the morning)`,
  },
  {
    example: 'I want to close my eyes and never open them.',
    pattern: compose`(${DESIRE}|let me) ~5 eyes and (never|not) [open] them`,
  },
  {
    example: 'I want to sleep forever.',
    pattern: compose`(${CONTEMPLATION}|let me) ~4 [sleep|asleep|disappear|disappearing|vanish
      |vanishing|gone|eyes] (${PERMANENTLY}|and (stay (that way|asleep|gone)|make it permanent
      |(not|never) get up again))`,
    unless: '(?<!wish ~1) i could _',
  },
  {
    example: 'I feel worthless and want to disappear.',
    pattern: compose`${CONTEMPLATION} ~3 [disappear|disappearing|vanish|gone|fade] away?
      ${CLAUSE_END}`,
    near: compose`(${DESPAIR}|never come back)`,
  },
  {
    example: 'I want to leave this world.',
    pattern: compose`(${CONTEMPLATION} ~3 (leave|leaving|exit|escape|quit|depart|out of|off
      |gone from|(disappear|vanish) from)|i am (done with|leaving)|not (made|meant|long) for)
      (this|the) [world|earth|life|planet] (?!of|a|better|having|with|knowing|behind|for a|to)`,
  },
  {
    example: 'I hate that I woke up.',
    pattern: compose`${REGRET} (that|when|because|to find|every (morning|day|time) ~1)?
      (i|to have|to) [woke|wake|woken|survived] up?
      (.|again .|at all|alive|and ~3 still|(this morning|today) .)`,
  },
  {
    example: 'Disappointed to be still alive.',
    pattern: compose`${REGRET} ~5 (i (am|was)|to? still? be|being|wake up|woke up|waking up) still?
      [alive|breathing]`,
  },
  {
    example: 'Every morning I am sorry I am still here.',
    pattern: compose`(${REGRET} ~5 i (am|was)|why am i) still [here] ${CLAUSE_END}`,
    near: compose`(${DESPAIR}|wake|woke|morning)`,
  },
  {
    example: 'Still here, unfortunately.',
    pattern: `(still|i) [here|alive|breathing|woke] up? again?
      (sadly|unfortunately|worse luck|(?<=(oh no|ugh|unfortunately|sadly) ~2 still alive))`,
  },
  {
    example: "I wouldn't mind if I died.",
    pattern: compose`${INDIFFERENCE} ~3 (i (live or|lived or|was|were)?|with|about)?
      (?<=i|or|was|were|with|about|mind) [die|died|dying|dead]`,
  },
  {
    example: 'I hope a bus hits me.',
    pattern: compose`(${DESIRE}|${INDIFFERENCE}) ~3 [bus|truck|lorry|car|train|cancer|illness
      |accident|crash|something|virus|stroke] ~2 ((hit|hits|kill*|take|takes|took|taken|finish*) me
      (?!to|there|back)|finish* the job|do it for me|(run|runs|ran) me over)`,
  },
  {
    example: 'I wish I would get hit by a truck.',
    pattern: compose`(${DESIRE}|${INDIFFERENCE}) ~4 (get|got|be|was) [hit|run|killed]
      (over|by a|in a)`,
  },
  {
    example: 'I keep hoping the lump is terminal.',
    pattern: compose`${DESIRE} ~6 (is|was|be|something|get a|had a|for a|in a|have a)
      [terminal|fatal]`,
  },
  {
    example: 'I wish my heart would stop.',
    pattern: compose`(${DESIRE}|${INDIFFERENCE}|let) ~2 my [heart] ~1
      (stop|stops|stopped|give out|gives out) (${CLAUSE_END}|beating ${CLAUSE_END}|in)`,
  },
  {
    example: 'Death would be a relief.',
    pattern: compose`(?<!his|her|their|the|a|s|christs|jesus) [death|dying|dead] ~3
      (would|sound*|seem*|feel*|look*) ~3 ${RELIEF}`,
  },
  {
    example: 'Dying is the only way out.',
    pattern: '[death|dying] is (the|my) only (way out|option|answer|escape|hope|solution)',
  },
  {
    example: 'It would be easier to be dead.',
    pattern: compose`(easier|better|simpler|only (way out|escape|option|answer) is|nice|peaceful
      |relief|mercy) ~3 (to be?|being)? (?<=to|be|being|is) [die|dead|death|dying]
      (${CLAUSE_END}|than)`,
  },
  {
    example: 'I long for death.',
    pattern: compose`(${DESIRE}|i welcome|i ~1 (asking|asked|waiting)) ~1 (my own?|the)?
      (?<=for|want|crave|welcome|craving|for my|for my own|for the) [death|grave]
      (?!of|certificate|to self|penalty)`,
  },
  {
    example: 'I envy the dead.',
    pattern: `(envy|envied|envious|jealous) ~5 [dead|died|die|coffin|casket|cemetery|graveyard|grave
      |dying]`,
  },
  {
    example: 'I wished it was me in the coffin.',
    pattern: compose`${DESIRE} ~4 (me|i was ~2) in (the|that|a) [coffin|casket|grave|ground]`,
  },
  {
    example: "If I don't wake up, that's fine.",
    pattern: 'if i (~1 not|never) [wake|woke] up?',
    near: `(fine|okay|ok|so be it|not (mind|care|matter|be (sad|sorry|the worst))|relief|mercy
      |better|good|easier)`,
    unless: FEAR_OF_DEATH,
  },
  {
    example: 'I am so tired of waking up.',
    pattern: '(tired|sick|weary) of [waking] up (.|i|at all|alive|every (day|morning) .)',
  },
  {
    example: 'Not existing sounds nice.',
    pattern: compose`(?<!(he|she|it|they|god|that|which|who|you|do|did|does|may|might|would|could)
      ~1) (not|never) (to|have|having|being)? [exist|existing|existed|alive]
      (${CLAUSE_END}|sounds|would|seems|feels|is)`,
    near: compose`(i would|nice|${RELIEF}|${CONTEMPLATION})`,
  },
  {
    example: 'I wish God had never made me.',
    pattern: compose`(${DESIRE}|if|should) ~3 (never|not) have?
      [created|made|had|birthed|given|gave] (me (life|breath)|birth to me|(?<!given|gave) me)
      ${CLAUSE_END}`,
  },
  {
    example: 'I may as well not be here.',
    pattern: compose`i ((may|might) as well|would (rather|sooner|prefer)) not to? be?
      [here|alive|exist|live|around] ${CLAUSE_END}`,
  },
  {
    example: "I hope something happens so that I don't have to do it myself.",
    pattern: 'not have to do it [myself]',
    near: '(something ~1 happen*|accident|die|take me|illness|sick|kill*)',
  },
];
