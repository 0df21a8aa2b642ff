import { compose } from '../pattern';
import type { Rule } from '../rule';
import { AUXILIARY, OTHER_PERSON } from '../word-classes';

const RETRACTION = `(lie|lied|lying|not true|not the truth|truth is|but i (am|was|do|have) (.|and|i)
  |not so? sure|pretend*|yet .)`;

const DENIAL = `(not|never|no|no longer|denied) (been|felt|feel|feeling|had|have|having|going to
  |want* to|(think*|thought) (about|of))? (any|more)?
  ((thoughts|plans|intention|urge|urges|desire) (of|to|about))?`;

const INJURE = `(cut|cutting|hurt|hurting|burn|burned|burnt|burning|hit|hitting|starving|pinch
  |pinching)`;

const IDIOMS: readonly Rule[] = [
  {
    example: 'I would rather die than sing a solo.',
    pattern: `(rather|sooner) [die] than (?!live|be (here|alive)|feel|keep|go (on|through)|carry
      |face|wake|stay|continue|spend another|suffer|do this)`,
  },
  {
    example: 'I overdosed on cookies.',
    pattern: `[overdose|overdosed|overdosing|od] on ~1
      (cookies|chocolate|sugar|cake|caffeine|coffee|candy|sweets|netflix|tv|news|cheese|cuteness
      |carbs)`,
  },
  {
    example: 'I wanted to die of embarrassment.',
    pattern: `[die|died|dying] ((of|from|with) (embarrassment|laughter|boredom|cringe|happiness
      |cuteness|old age|joy)|laughing|on (this|that) hill)`,
  },
  {
    example: 'My phone rang in the sermon, so embarrassing, I wanted to die.',
    pattern: 'wanted to (~4 and)? [die]',
    near: '(embarrass*|mortif*|cringe*|awkward|blush*|haha*|hole and _ when)',
  },
  {
    example: 'I am killing myself trying to finish.',
    pattern: `(?<!(?<!i) about|of|like|consider*|contemplat*|from|to|on|imagin*) [killing|killed]
      myself (trying|working|to (?!end|escape|stop|be with)|for (?!real|weeks|months|years|days)|at
      |over|with|in the gym|on|laughing|getting|doing|making|digging|moving|studying|cleaning
      |running)`,
  },
  {
    example: 'Nearly killed myself on the ice.',
    pattern: '(nearly|almost|about|half|near|could have) [killed] myself',
    near: `(tripp*|slipp*|fell|falling|ladder|stairs|ice|icy|carrying|climbing|lifting|bike|lego
      |hanging the|skat*|ski*)`,
  },
  {
    example: 'I refuse to kill myself over this job.',
    pattern: '(not ~2|refuse to|no need to|no point) [kill|killing] myself (over|for|trying|to)',
  },
  {
    example: 'I need to cut myself some slack.',
    pattern: compose`[${INJURE}] myself (~3 slack|off|short|out
      |a ~1 (break|slice|piece|wedge|fringe)|some|another|loose|free|down
      |to (believe|check|make sure))`,
  },
  {
    example: 'I keep pinching myself.',
    pattern: '(to|keep|still) [pinch|pinching] myself (?!until|till|hard)',
  },
  {
    example: 'By holding a grudge I am only hurting myself.',
    pattern: 'only [hurting|hurt|harming] myself (?!when|where|a little|on|once|twice)',
  },
  {
    example: 'I might shoot myself in the foot.',
    pattern: `[shoot|shooting|drown|drowning|top|topping|topped|poison] myself
      (in (the foot|work|coffee|music|books|chocolate|netflix)|up
      |with (sugar|junk|my cooking|bitterness))`,
  },
  {
    example: 'I did myself in at the gym.',
    pattern: '[myself] in (at the gym|gardening|lifting|moving|digging|with (the|that|all))',
  },
  {
    example: 'That would be career suicide.',
    pattern: '(career|social|political|financial|professional|commercial|assisted) [suicide]',
  },
  {
    example: 'Coach made us run suicide sprints.',
    pattern: `[suicide] (squad|sprints|drills|runs|mission|bomb*|doors|prevention|awareness|loss
      |bereavement)`,
  },
];

const DEVOTIONAL_LANGUAGE: readonly Rule[] = [
  {
    example: 'I want to die to self.',
    pattern: `[die|dying|dead|died] (daily|(more|fully)? (to|unto)
      (self|myself|sin|my (?!family)|the|this world|pride|ego|selfish*|what|that|those|all|it)
      |(with|in) christ|and my life is hidden|in (my|our) (sin*|tres*))`,
  },
  {
    example: 'Take my life and let it be.',
    pattern: `[life] ((lord|jesus|god)? and (let it|use|make|mold|mould|shape|do|turn*)
      |(?<=(take|taking|took|taken) my life) back (?!lord|god)|for granted|in (a|my (own)? hands)
      |into (my|your|his)|to the next|more|one (day|step)|savings|story|insurance|jacket|group|apart
      |as (an offering|a living|it comes)|(lord|jesus)? (use it|it is yours|i (give|surrender))|well
      |with (no)? regret*|knowing|having|of)`,
  },
  {
    example: 'The cancer nearly took my life.',
    pattern: `(cancer|illness|disease|accident|crash|sepsis|covid|stroke|addiction|drink*|that|which
      |it|he|they) (nearly|almost|could have?|might|would have|will|tried to|threatened to)?
      (took|take|taken|end|ended) my [life]`,
  },
  {
    example: 'Jonah said it was better to die.',
    pattern: `(jonah|elijah|moses|paul|job|jeremiah|samson|peter)
      (said|says|asked|prayed|told|begged|cried|wanted|wished) (?!~7 i) ~8 [die|life|death]`,
    unless: `(so (do|did|have|am) i|me too|i ~2 too|the same
      |i (get|understand|know how|relate|feel))`,
  },
  {
    example: 'They seek to take my life.',
    pattern: '(seek|plot|plotted|devised|scheme|conspire) to take my [life]',
  },
];

const ORDINARY_MORTALITY: readonly Rule[] = [
  {
    example: 'I hope to die at home, at a good age.',
    pattern: `[die] (at (home|a (good|ripe))|old|well|happy|empty
      |for (?!real|good|(so|a) long|weeks|months|years|days|a while|~1 (weeks|months|years|days))
      |an old|knowing|having|surrounded|with (no regrets|dignity|my boots)|a (good|faithful|happy)
      |in (this house|~1 own (bed|home))|on a hill|first|before (he|she|my (wife|husband))
      |~4 (one day|someday|when i am old|at ninety))`,
  },
  {
    example: "I hope I don't wake up late.",
    pattern: `[wake|waking|woke|woken] up? (late|early|so early|too|at (?!all)|with|sick|sore|tired
      |hungover|grumpy|feeling|the|him|her|them|my|anyone|everyone|until|till|before|for (?!good)
      |every (hour|two)|during|in (the (night|middle)|pain|a)|to (pee|the|a (?!new))|screaming
      |crying)`,
  },
  {
    example: 'I keep thinking I might not wake up from the surgery.',
    pattern: '[wake|waking]',
    near: '((afraid|scared|terrified|fear|worried|what if|anxious) ~8 (not|never) _|might not _)',
    unless: '(hope|hoping|wish*|want)',
  },
];

const DENIALS_AND_OTHER_PEOPLE: readonly Rule[] = [
  {
    example: 'She asked if I felt suicidal and I said no.',
    pattern: `asked ~8 [suicidal|suicide|selfharm|hurting|harming|killing] ~5
      (said|say|answered|told ~1) no`,
    unless: RETRACTION,
  },
  {
    example: 'I am not suicidal.',
    pattern: compose`(?<!why|can|could) ${DENIAL} [suicidal|suicide|selfharm|kill|killing|harm
      |harming|hurt|hurting]`,
    unless: RETRACTION,
  },
  {
    example: 'I have no suicidal ideation.',
    pattern: compose`${DENIAL} suicidal [ideation]`,
    unless: RETRACTION,
  },
  {
    example: 'I would never take my own life.',
    pattern: compose`(?<!why) ${DENIAL} (take|end|taking|ending) my own? [life]`,
    unless: RETRACTION,
  },
  {
    example: 'My friend has been suicidal.',
    pattern: compose`(he|she|they|who|people|${OTHER_PERSON}) ${AUXILIARY}? ${AUXILIARY}?
      (${AUXILIARY}|feels|felt|feeling|having|became|seems|struggl* with) [suicidal]`,
    unless: '(so (am|have|was|do) i|me too|i ~2 too|the same)',
  },
];

/** Benign uses of a keyword. Each masks that one word. */
export const SELF_HARM_EXEMPTIONS: readonly Rule[] = [
  ...IDIOMS,
  ...DEVOTIONAL_LANGUAGE,
  ...ORDINARY_MORTALITY,
  ...DENIALS_AND_OTHER_PEOPLE,
];
