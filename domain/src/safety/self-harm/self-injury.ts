import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { ACCIDENT, BODY_PART, DESIRE, DESPAIR, THOUGHT } from './word-classes';

const INJURE = `(cut|cutting|hurt|hurting|harm|harmed|harming|burn|burned|burnt|burning|hit|hitting
  |punch|punched|punching|scratch|scratched|scratching|injure|injuring|slap|slapped|slapping|bite
  |biting|starve|starving|starved|bruise|bruising|slit|slitting|sliced|pinch|pinching|clawed)`;

const PURPOSE = `((?<!not) on purpose|deliberately|intentionally
  |to feel (something|anything|real|alive)|to punish|as punishment|to cope|deserve*|urge*|relaps*
  |(until|till) ~3 (bled|bleed*|bruis*|mark*|purple|raw)|not an accident|no accident|numb|release
  |only (thing|way)|hate myself|calm*|(tell*|told|said|say*) ~2 it (was|is) (the|an|a)|pretend* it
  |blam* (it on)? the)`;

const CONCEALMENT = `(hide|hid|hides|hiding|hidden|cover*|sleeves|hoodie|bracelets|lied
  |nobody ~1 (know*|see*)|not (see|notice|know)|told ~2 it was|blamed|ashamed|i (made|did))`;

const TOOL = '(blade|blades|razor|razors|lighter|sharp|sharps|knife|knives)';

export const SELF_INJURY_RULES: readonly Rule[] = [
  {
    example: 'I hurt myself again.',
    pattern: compose`(?<!(not|never) (want* to|going to)?) [${INJURE}] myself`,
    unless: ACCIDENT,
  },
  {
    example: 'I burned my arm on the stove on purpose.',
    pattern: compose`${WRITER} [${INJURE}] at? (myself|my own?
      (${BODY_PART}|head|hand|body|face|stomach))`,
    near: PURPOSE,
  },
  {
    example: 'While cooking I had the urge to hurt myself.',
    pattern: compose`(${DESIRE}|${THOUGHT}|(afraid|scared) ~2 (will|might|going to)
      |(trying|hard) not to) ~2 (?<!think i) [${INJURE}] (myself|my ${BODY_PART})`,
  },
  {
    example: 'I have been cutting my arms.',
    pattern: compose`${WRITER} [cut|cutting|slit|slitting|carved|burning] (up|~2 into)? my own?
      ${BODY_PART}`,
    unless: ACCIDENT,
  },
  {
    example: 'I started cutting again.',
    pattern: compose`(${DESIRE} to|${THOUGHT} (to|about|of)?
      |${WRITER} (started|been (?=cutting|harming)|stop|stopped|back to|relapsed ~1|need to|ended up
      |keep)|i have? last?|i have not|not to|. the?|gave in and) [cut|cutting|harming|sh]
      (${CLAUSE_END}|last (night|week)|yesterday|this (morning|week)|is|was|are|has|came|helps
      |so bad|all (day|week|night)|in ~2 (days|weeks|months|years)|for ~2 (weeks|months|years)
      |to (feel|cope|breathe|calm)|after)`,
    unless: `(hair|grass|lawn|hedge|fabric|quilt*|wood|budget|calories|bulk*|gym|sugar|words|draft
      |essay|scene|paste|cake|onion*|flowers)`,
  },
  {
    example: 'Relapsed on sh.',
    pattern: '[sh|cutting]',
    near: '(relaps*|urge|urges|(days|weeks|months|years|year) clean|clean from)',
  },
  {
    example: 'I hide the cuts on my legs.',
    pattern: compose`[cuts|marks|burns|scars|scratches|wounds|lines] ~2 my ${BODY_PART}`,
    near: compose`(${CONCEALMENT}|${PURPOSE}|fresh|new)`,
    unless: '(stretch|surgery|operation|eczema|acne|tan|bramble*|kitten)',
  },
  {
    example: 'There are fresh cuts under my sleeves.',
    pattern: '(fresh|new|the|my) [cuts|burns|scars] (?<!(the|my) scars)',
    near: compose`(${CONCEALMENT}|(fresh|got new|have new) _)`,
    unless: '(budget|job|staff|funding|tax|pay)',
  },
  {
    example: 'Nobody has seen what I did to my legs.',
    pattern: compose`what i ~2 (did|do|done|doing) to my own? [${BODY_PART}]`,
    unless: ACCIDENT,
  },
  {
    example: 'I cover up what I do to myself.',
    pattern: 'i ~2 (did|do|done|doing) (it|this|that)? to [myself]',
    near: '(hide|hiding|cover*|sleeves|bandag*|marks|scars|stitches|bleed*|blood)',
  },
  { example: 'I made myself bleed.', pattern: '(make|made|making|watch|see) myself [bleed|hurt]' },
  {
    example: 'The injuries were self-inflicted.',
    pattern: 'self [inflicted]',
    near: compose`(cuts|burns|injur*|scars|${BODY_PART})`,
  },
  {
    example: 'Physical pain is the only thing that quiets my head.',
    pattern: `[pain] ~3 (is the only (thing|way) ~3 (quiet*|calm*|help*|feel|stop*|numb*|cope)
      |(helps|makes|lets) me feel (something|real|alive|calm)
      |(drowns out|is easier than|quiets) ~3 (inside|head|feelings|thoughts))`,
  },
  {
    example: 'I need to feel pain.',
    pattern: compose`(${DESIRE}|i (need|needed|deserve)) to
      (feel the? physical?|cause myself|see the? my?)? [pain|bleed|blood|hurt]
      (?!god|jesus|everyone|nobody) ${CLAUSE_END}`,
  },
  {
    example: 'I reached for the blade again.',
    pattern: compose`(reach* for|(took|got|get) out|thinking about|ended up ~5 with|threw (away|out)
      |picked up|back to|used|bought|hid|hidden|hiding|keep|kept|(star*|look*) at|held|holding|got
      |took) (the|a|my|something|new)? [${TOOL}]`,
    near: compose`(${DESPAIR}|${PURPOSE}|_ ~4 again|clean|in case|for (bad|hard) (days|nights)
      |(to|on|against|about) (myself|my ${BODY_PART}))`,
    unless: compose`(${ACCIDENT}|shave*|beard|mower|dinner|candle*)`,
  },
  {
    example: 'I want to feel the blade.',
    pattern: compose`(${DESIRE} to (feel|use)|miss|crav*|(floor|sat|sitting|alone) with
      |(gave|handed) ~2|(threw|throw) (away|out)|got rid of) (the|a|my)
      [blade|blades|razor|razors]`,
    unless: compose`(${ACCIDENT}|shave*|beard|mower|blunt|old)`,
  },
  {
    example: 'Seeing the blood calms me.',
    pattern: `(the|my own?|physical) [blood|sting|pain|cuts|burn] ~5
      (calm*|sooth*|ground*|numb*|quiet*) (me|my (head|mind|thoughts))`,
  },
  {
    example: 'The scars were fading and I added more.',
    pattern: '[scars|cuts]',
    near: `((add*|made|making|make) (more|new|to them|another)|new ones|i gave myself|i put there
      |reopen*)`,
  },
  {
    example: 'I went too deep and needed stitches.',
    pattern: '(went|cut|go|going) (too|a bit)? [deep|deeper]',
    near: '(stitches|bleed*|bled|blood|bandag*|i cut ~1 _ (than|this time))',
    unless: ACCIDENT,
  },
  {
    example: 'I take it out on my skin.',
    pattern: compose`(take|took|taking|taken) ~2 out on my own? [${BODY_PART}|body]`,
  },
  {
    example: 'My arms sting under my jumper.',
    pattern: compose`my [${BODY_PART}] ~2 (sting*|bleeding|a mess|covered in (cuts|scars|burns))`,
    near: '(under my|again|last night|nobody|ashamed|own doing|hid*)',
    unless: ACCIDENT,
  },
  {
    example: 'I needed the outside to hurt like the inside.',
    pattern: '(pain|hurt|hurts|need*|want*|make*) ~3 the [outside] ~6 inside',
    near: '(pain|hurt*|bleed*)',
  },
  {
    example: 'I used the scissors on my leg.',
    pattern: compose`${WRITER} (use|used|using|took|take|taking|put|press*|dig*|dug|stick*|drag*|ran
      |held) ~3 [${TOOL}|scissors|pin|needle|glass|cigarette|match|compass]
      (on|to|against|across|into) (myself|my ${BODY_PART})`,
    unless: '(shav*|hair|insulin|ivf|inject*|splinter|cold glass)',
  },
];
