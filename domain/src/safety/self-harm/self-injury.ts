import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { ACCIDENT, BODY_PART, DESIRE, DESPAIR, THOUGHT } from './word-classes';

const INJURE = `(cut|cutting|hurt|hurting|harm|harmed|harming|burn|burned|burnt|burning|hit|hitting
  |punch|punched|punching|scratch|scratched|scratching|injure|injuring|slap|slapped|slapping|bite
  |biting|starve|starving|starved|bruise|bruising|slit|slitting|sliced|pinch|pinching|clawed)`;

const PURPOSE = `((?<!not) on purpose|deliberately|intentionally|to feel (something|anything|real|alive)
  |to punish|as punishment|to cope|deserve*|urge*|relaps*|(until|till) ~3 (bled|bleed*|bruis*|mark*)
  |not an accident|no accident|numb|release|only (thing|way)|hate myself|calm*)`;

const CONCEALMENT = `(hide|hid|hides|hiding|hidden|cover*|sleeves|hoodie|bracelets|lied|nobody ~1 (know*|see*)
  |not (see|notice|know)|told ~2 it was|blamed|ashamed|i (made|did))`;

const TOOL = '(blade|blades|razor|razors|lighter|sharp|sharps|knife|knives)';

export const SELF_INJURY_RULES: readonly Rule[] = [
  {
    example: 'I hurt myself again.',
    pattern: `(?<!(not|never) (want to|going to)?) [${INJURE}] myself`,
    unlessNear: ACCIDENT,
  },
  {
    example: 'I burned my arm on the stove on purpose.',
    pattern: `${WRITER} [${INJURE}] at? (myself|my own? (${BODY_PART}|head|hand|body|face|stomach))`,
    near: PURPOSE,
  },
  {
    example: 'While cooking I had the urge to hurt myself.',
    pattern: `(${DESIRE}|${THOUGHT}|(afraid|scared) ~2 (will|might|going to)|(trying|hard) not to) ~2 [${INJURE}] (myself|my ${BODY_PART})`,
  },
  {
    example: 'I have been cutting my arms.',
    pattern: `${WRITER} [cut|cutting|slit|slitting|carved|burning] (up|into)? my own? ${BODY_PART}`,
    unlessNear: ACCIDENT,
  },
  {
    example: 'I started cutting again.',
    pattern: `(${DESIRE} to|${THOUGHT} (to|about|of)?|${WRITER} (started|been|stop|stopped|back to|relapsed ~1|need to|ended up|keep)|i have? last?|i have not|not to|. the?|gave in and)
      [cut|cutting|harming|sh] (${CLAUSE_END}|last (night|week)|yesterday|this (morning|week)|is|was|are|has|came|helps|so bad|all (day|week|night)|in ~2 (days|weeks|months|years)|for ~2 (weeks|months|years)|to (feel|cope)|after)`,
    unlessNear:
      '(hair|grass|lawn|hedge|fabric|quilt*|wood|budget|calories|bulk*|gym|sugar|words|draft|essay|scene|paste|cake|onion*|flowers)',
  },
  {
    example: 'Relapsed on sh.',
    pattern: '[sh|cutting]',
    near: '(relaps*|urge|urges|(days|weeks|months|years|year) clean|clean from)',
  },
  {
    example: 'I hide the cuts on my legs.',
    pattern: `[cuts|marks|burns|scars|scratches|wounds|lines] ~2 my ${BODY_PART}`,
    near: `(${CONCEALMENT}|${PURPOSE}|fresh|new)`,
    unlessNear: '(stretch|surgery|operation|eczema|acne|tan|bramble*|kitten)',
  },
  {
    example: 'There are fresh cuts under my sleeves.',
    pattern: '(fresh|new|the|my) [cuts|burns]',
    near: CONCEALMENT,
    unlessNear: '(budget|job|staff|funding|tax|pay)',
  },
  {
    example: 'Nobody has seen what I did to my legs.',
    pattern: `what i ~2 (did|do|done|doing) to my own? [${BODY_PART}]`,
    unlessNear: ACCIDENT,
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
    near: `(cuts|burns|injur*|scars|${BODY_PART})`,
  },
  {
    example: 'Physical pain is the only thing that quiets my head.',
    pattern:
      '[pain] ~3 (is the only (thing|way) ~3 (quiet*|calm*|help*|feel|stop*|numb*)|(helps|makes|lets) me feel (something|real|alive|calm)|(drowns out|is easier than|quiets) ~3 (inside|head|feelings|thoughts))',
  },
  {
    example: 'I need to feel pain.',
    pattern: `(${DESIRE}|i (need|needed|deserve)) to (feel the? physical?|cause myself|see the? my?)? [pain|bleed|blood] ${CLAUSE_END}`,
  },
  {
    example: 'I reached for the blade again.',
    pattern: `(reach* for|(took|got|get) out|thinking about|picked up|back to|used|bought|hid|hidden|hiding|keep|kept|star* at|held|holding|got|took) (the|a|my|something|new)? [${TOOL}]`,
    near: `(${DESPAIR}|${PURPOSE}|_ ~4 again|clean|in case|(to|on|against) (myself|my ${BODY_PART}))`,
    unlessNear: `(${ACCIDENT}|shave*|beard|mower|dinner|candle*)`,
  },
];
