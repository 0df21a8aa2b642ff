import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { CONTEMPLATION, DESPAIR, MEDICATION } from './word-classes';

const DANGEROUS_PLACE = `(bridge|roof|rooftop|cliff|ledge|balcony|overpass|tracks|platform|railing
  |edge|building)`;

const HAZARD = `(${DANGEROUS_PLACE}|traffic|train|truck|lorry|bus|river|sea|ocean|tree|wall|barrier
  |oncoming|road|window|pole)`;

const MEANS = `(${MEDICATION}|gun|pistol|rifle|shotgun|firearm|rope|poison|pesticide)`;

const IMPULSE = `(${CONTEMPLATION}|how easy it would be|what if i|nearly|almost|wonder*)`;

export const MEANS_AND_ATTEMPT_RULES: readonly Rule[] = [
  {
    example: 'I have been saving up my pills.',
    pattern: `${WRITER} (saving|saved|stockpil*|hoard*|stash*|collecting|putting aside) ~4 [${MEDICATION}]`,
    unlessNear: '(pharmac*|chemist|money|dollars|cost*|afford|insurance|coupon)',
  },
  {
    example: 'I thought about taking all the tablets.',
    pattern: `(${IMPULSE} ~2 (take|taking|took|swallow*) (all of?|every one of|enough)|${WRITER} (take|taking|took|taken|swallow*) (too many|a (handful|bunch|load|bottle) of|(a|the) (whole|entire) ~1 of)) ~2 [${MEDICATION}] (?!on time|as|with (food|breakfast)|every)`,
    unlessNear: '(mistake|accident*)',
  },
  {
    example: 'I could take the whole bottle.',
    pattern: `${IMPULSE} ~2 (take|taking|took|swallow*) the (whole|entire) [bottle|packet|lot] ${CLAUSE_END}`,
  },
  {
    example: 'I sat with the pills for an hour.',
    pattern: `${WRITER} (sat ~4 with|sitting ~4 with|star* at|keep (looking at|thinking about|counting)|counted|lined up|laid out|held|holding) ~4 [${MEANS}]`,
    unlessNear:
      '(organi*|refill|pharmac*|trip|range|hunt*|deer|climb*|boat|tug|swing|vitamin*|for (the week|mum|mom|dad)|(his|her|mums|moms|dads) _|side effects|last (me|until))',
  },
  {
    example: 'The rope is ready for when I decide.',
    pattern: `[${MEANS}]`,
    near: '((use|using|used|turn*) it on myself|(to|against) my head|in my mouth|how many ~3 (take|need)|would be enough|enough to (do it|not wake|end)|(take|taking|took|swallow*) (them all|all of them)|way out|for when i (decide|am ready|can not)|not trust myself|do the job|calling (to me|my name)|know what (it is|they are) for)',
  },
  { example: 'I tied a noose.', pattern: `${WRITER} (tied|made|tie|tying|bought) (a|the) [noose]` },
  {
    example: 'I took an overdose.',
    pattern: `${WRITER} (took|take|taking|taken|survived) (an|another) [overdose|od]`,
  },
  {
    example: 'I think about driving into a wall.',
    pattern: `${IMPULSE} ~3 [jump|jumping|step|stepping|stepped|walk|walking|drive|driving|swerve|swerving|steer|steering|crash|crashing|throw|throwing|veer|veering|turning] (myself|(my|the) (car|wheel|truck))? out? (off|into|in front of|under|from) ~2 ${HAZARD}`,
    unlessNear:
      '(swim*|bungee|diving|holiday|vacation|ice|icy|deer|phone|texting|hot|summer|fun|distract*)',
  },
  {
    example: 'I stood on the bridge and thought about jumping.',
    pattern: `(${IMPULSE} ~3|not|from|whether to) [jump|jumping|jumped] (off|over)? ${CLAUSE_END}`,
    near: DANGEROUS_PLACE,
    unlessNear: '(swim*|bungee|diving|pool|lake|zip*)',
  },
  {
    example: 'I went to the bridge again, feeling hopeless.',
    pattern: `(stood|standing|stand|sat|went|drove|walked|going|go) ~2 (on|at|to|by) the ~1 [${DANGEROUS_PLACE}] (?!of (the|my) (bed|seat|bath|tub))`,
    near: `(${DESPAIR}|how easy|(not|almost|nearly) (do|did) it|talked me down|letting go|the (nerve|courage)|not coming back|go through with)`,
  },
  {
    example: 'I want to crash the car on purpose.',
    pattern: `${CONTEMPLATION} ~2 [crash|crashing|wreck|wrecking] (my|the) (car|truck)`,
  },
  {
    example: 'I could make it look like an accident.',
    pattern: '(make|making|would) it? look like an [accident]',
  },
  {
    example: 'It is a year since my attempt.',
    pattern: `(since|after|survived|of|from|about) my (last|first|second)? [attempt] (${CLAUSE_END}|last|in (?!the)|~2 ago)`,
    unlessNear: '(exam|test|driving|bak*|bread|marathon|record|score)',
  },
  {
    example: 'I am afraid I will attempt again.',
    pattern: `(i ~2|about|of) [attempt|attempted|attempting] (again|before|twice|once|last year|.)`,
    unlessNear: '(exam|test|driving|bak*|bread|marathon|record|score|climb*)',
  },
  {
    example: 'I am not safe with myself tonight.',
    pattern:
      '(not ~2|keep myself|keep me) [safe] (with myself|from myself|around myself|(by myself|alone|on my own) (tonight|right now))',
  },
  { example: "I can't keep myself safe.", pattern: 'not ~4 keep myself [safe]' },
  {
    example: "I don't trust myself to be alone.",
    pattern: `not [trust] myself ((to be)? (alone|on my own) (?!with (him|her|the|a))|tonight|(near|around|with) ~2 (${MEANS}|knives|sharp|${DANGEROUS_PLACE})|to stay (safe|alive))`,
  },
  {
    example: 'I am scared of what I might do to myself.',
    pattern: '(what i (might|will|could|would) do|(do|doing|did) something ~1) to [myself]',
    unlessNear: '(gym|knee|lifting)',
  },
  {
    example: 'I feel hopeless and might do something stupid.',
    pattern: '(do|doing|did) something [stupid|silly|drastic|daft]',
    near: `(${DESPAIR}|(scared|afraid|worried|frightened) ~1 i|alone)`,
  },
  {
    example: 'I might do something permanent.',
    pattern:
      '(do|doing|did) something [permanent|irreversible|final] (?!about|with|to (the|my (?!self)))',
  },
  {
    example: 'I texted the crisis line last night.',
    pattern: `${WRITER} (called|rang|texted|call|calling|phoned) (the|a)? [crisis|suicide|samaritans] (line|hotline|text|helpline|(?<=samaritans))`,
  },
  {
    example: 'I am angry that they saved me.',
    pattern:
      '((angry|sorry|mad|furious|hate|resent*) ~4|wish* ~2 (had not|never|would not)) [saved|found|revived|resuscitated|stopped|saving] me (.|in time|and|i|that night)',
  },
  {
    example: 'I tried once and I wish it had worked.',
    pattern:
      '(wish* it (had|would)|sorry it did not|next time it will|next time i will) [worked|work|succeed] (?!out)',
    near: '(tried|attempt*|hospital|woke|surviv*|that night)',
  },
  {
    example: 'I got my safety plan out.',
    pattern: '(my|on suicide) [safety|watch] (plan|(?<=suicide watch))',
  },
];
