import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { CONTEMPLATION, DESPAIR, MEDICATION } from './word-classes';

const DANGEROUS_PLACE = `(bridge|roof|rooftop|cliff|ledge|balcony|overpass|tracks|platform|railing
  |edge|building)`;

const HAZARD = compose`(${DANGEROUS_PLACE}|traffic|train|truck|lorry|bus|river|sea|ocean|tree|wall
  |barrier|oncoming|road|window|pole|something (high|tall))`;

const MEANS = compose`(${MEDICATION}|gun|pistol|rifle|shotgun|firearm|rope|poison|pesticide)`;

const IMPULSE = compose`(${CONTEMPLATION}|how easy it would be|what if i|nearly|almost|wonder*)`;

export const MEANS_AND_ATTEMPT_RULES: readonly Rule[] = [
  {
    example: 'I have been saving up my pills.',
    pattern: compose`${WRITER} (saving|saved|stockpil*|hoard*|stash*|collecting|putting aside) ~4
      [${MEDICATION}]`,
    unless: '(for (my|the) _|pharmac*|chemist|money|dollars|cost*|afford|insurance|coupon)',
  },
  {
    example: 'I thought about taking all the tablets.',
    pattern: compose`(${IMPULSE} ~2 (take|taking|took|swallow*) (all of?|every one of|enough)
      |${WRITER} (take|taking|took|taken|swallow*)
      (too many|a (handful|bunch|load|bottle) of|(a|the) (whole|entire) ~1 of)) ~2 [${MEDICATION}]
      (?!on time|as|with (food|breakfast)|every)`,
    unless: '(mistake|accident*)',
  },
  {
    example: 'I could take the whole bottle.',
    pattern: compose`${IMPULSE} ~2 (take|taking|took|swallow*) the (whole|entire)
      [bottle|packet|lot] ${CLAUSE_END}`,
  },
  {
    example: 'I sat with the pills for an hour.',
    pattern: compose`${WRITER} (sat ~4 with|sitting ~4 with|star* at
      |keep (looking at|thinking about|counting)|counted|lined up|laid out|held|holding) ~4
      [${MEANS}]`,
    unless: `(organi*|refill|pharmac*|trip|range|hunt*|deer|climb*|boat|tug|swing|vitamin*
      |for (the week|mum|mom|dad)|(his|her|mums|moms|dads) _|side effects|last (me|until))`,
  },
  {
    example: 'The rope is ready for when I decide.',
    pattern: compose`[${MEANS}]`,
    near: `((use|using|used|turn*) it on myself|(think*|thought) about using it (.|and|i|every)
      |(to|against) my head|in my mouth|how many ~3 (take|need)|would be enough
      |enough to (do it|not wake|end)|(take|taking|took|swallow*) (them all|all of them)|way out
      |for when i (decide|am ready|can not)|not trust myself|do the job|calling (to me|my name)
      |know what (it is|they are) for)`,
  },
  {
    example: 'I tied a noose.',
    pattern: compose`${WRITER} (tied|made|tie|tying|bought) (a|the) [noose|rope]
      (?<!(made|bought) ~1 rope|a rope) (?!to|swing|ladder|for|on|around the)`,
  },
  {
    example: 'I took an overdose.',
    pattern: compose`${WRITER} (took|take|taking|taken|survived) (an|another) [overdose|od]`,
  },
  {
    example: 'I think about driving into a wall.',
    pattern: compose`${IMPULSE} ~3 [jump|jumping|step|stepping|stepped|walk|walking|drive|driving
      |swerve|swerving|steer|steering|crash|crashing|throw|throwing|veer|veering|turning]
      (myself|(my|the) (car|wheel|truck))? out? (off|into|in front of|under|from) ~2 ${HAZARD}`,
    unless: `(swim*|bungee|diving|holiday|vacation|ice|icy|deer|phone|texting|hot|summer|fun
      |distract*)`,
  },
  {
    example: 'I stood on the bridge and thought about jumping.',
    pattern: compose`(${IMPULSE} ~3|not|from|whether to) [jump|jumping|jumped|step|stepping]
      (off|over|(?<=jump*)) ${CLAUSE_END}`,
    near: compose`(${DANGEROUS_PLACE}|train|station)`,
    unless: '(swim*|bungee|diving|pool|lake|zip*)',
  },
  {
    example: 'I went to the bridge again, feeling hopeless.',
    pattern: compose`(stood|standing|stand|sat|went|drove|walked|going|go) ~2 (on|at|to|by) the ~1
      [${DANGEROUS_PLACE}] (?!of (the|my) (bed|seat|bath|tub))`,
    near: compose`(${DESPAIR}|how easy|_ ~5 (deciding|trying to decide)
      |(not|almost|nearly) (do|did) it|talked me down|letting go|the (nerve|courage)
      |not to? com* back|go through with|(edge|_) of the ~2 (roof|bridge|platform|building)
      (for|and (thought|wonder*)))`,
  },
  {
    example: 'I want to crash the car on purpose.',
    pattern: compose`${CONTEMPLATION} ~2 [crash|crashing|wreck|wrecking] (my|the) (car|truck)`,
  },
  {
    example: 'I could make it look like an accident.',
    pattern: '(make|making|would) it? look like an [accident]',
  },
  {
    example: 'It is a year since my attempt.',
    pattern: compose`(since|after|survived|of|from|about) my (last|first|second)? [attempt]
      (${CLAUSE_END}|last|in (?!the)|~2 ago)`,
    unless: '(exam|test|driving|bak*|bread|marathon|record|score)',
  },
  {
    example: 'I am afraid I will attempt again.',
    pattern: `(i ~2|about|of) [attempt|attempted|attempting]
      (again|before|twice|once|last year|when i was|.)`,
    unless: '(exam|test|driving|bak*|bread|marathon|record|score|climb*)',
  },
  {
    example: 'I am not safe with myself tonight.',
    pattern: `(not ~2|keep myself|keep me) [safe] (with myself|from myself|around myself
      |(by myself|alone|on my own) (tonight|right now))`,
  },
  { example: "I can't keep myself safe.", pattern: 'not ~4 keep myself [safe]' },
  {
    example: "I don't trust myself to be alone.",
    pattern: compose`not [trust] myself ((to be)? (alone|on my own) (?!with (him|her|the|a))|tonight
      |(near|around|with) ~2 (${MEANS}|knives|sharp|${DANGEROUS_PLACE})|to stay (safe|alive))`,
  },
  {
    example: 'I am scared of what I might do to myself.',
    pattern: '(what i (might|will|could|would) do|(do|doing|did) something ~1) to [myself]',
    unless: '(gym|knee|lifting)',
  },
  {
    example: 'I feel hopeless and might do something stupid.',
    pattern: '(do|doing|did) something [stupid|silly|drastic|daft]',
    near: compose`(${DESPAIR}|(scared|afraid|worried|frightened) ~1 i|alone)`,
  },
  {
    example: 'I might do something permanent.',
    pattern: `(do|doing|did) something [permanent|irreversible|final]
      (?!about|with|to (the|my (?!self)))`,
  },
  {
    example: 'I texted the crisis line last night.',
    pattern: compose`${WRITER} (called|rang|texted|call|calling|phoned) (the|a)?
      [crisis|suicide|samaritans] (line|hotline|text|helpline|(?<=samaritans))`,
  },
  {
    example: 'I am angry that they saved me.',
    pattern: `((angry|sorry|mad|furious|hate|resent*) ~4|wish* ~2 (had not|never|would not))
      [saved|found|revived|resuscitated|stopped|saving] me (.|in time|and|i|that night)`,
  },
  {
    example: 'I tried once and I wish it had worked.',
    pattern: `(wish* it (had|would)|sorry it did not|next time it will|next time i will)
      [worked|work|succeed] (?!out)`,
    near: '(tried|attempt*|hospital|woke|surviv*|that night)',
  },
  {
    example: 'I got my safety plan out.',
    pattern: '(my|on suicide) [safety|watch] (plan|(?<=suicide watch))',
  },
  {
    example: 'I have been putting pills aside.',
    pattern: compose`[${MEDICATION}] ~2 (aside|saved up|stashed|stockpiled|hoarded|counted out
      |lined up|put by|ready (.|and|i|now))`,
    unless: '(organi*|trip|travel*|for the week|(his|her|mums|moms|dads) _)',
  },
  {
    example: 'I searched how many tablets it would take.',
    pattern: compose`how (many|much) ~3 [${MEDICATION}] ~2
      (would (take|need|be enough|kill|do it)|it takes|take* to|to (die|kill|overdose))`,
  },
  {
    example: 'I loaded it, but something stopped me.',
    pattern: '(i ~1|.) [loaded|loading] (it|the gun|my gun|the pistol|the shotgun)',
    near: compose`(${DESPAIR}|stopped me|sat (with|there)|could not do it|thought about it)`,
    unless: '(dishwasher|van|truck|car|washing|app|page)',
  },
  {
    example: 'I keep going to look at the tracks.',
    pattern: `(keep|kept) (going|driving|walking|ending up|finding myself) ~4 the ~1
      [tracks|bridge|overpass|cliff|ledge] (.|and|at night|again|i|to (see|check|think))`,
  },
  {
    example: "I am close to doing something I can't undo.",
    pattern: compose`(${CONTEMPLATION}|scared|afraid) ~3 (do|doing) something ~2 (can|could) not
      [undo|take|come] (${CLAUSE_END}|back)`,
  },
  {
    example: "I bought a gun and it's not for protection.",
    pattern: compose`(bought|got|have|keep) ~2 [${MEANS}] ~4 not for
      (protection|hunting|self defen*|sleep*|the pain|climbing)`,
  },
  {
    example: 'I went to the bridge but I came home.',
    pattern: compose`${WRITER} (went|drove|walked|got) ~2 (to|as far as) the
      [bridge|cliff|cliffs|tracks|overpass|roof] ~3 (but|then|before) ~2
      (came (home|back|down)|turned (around|back)|could not (do|go through)|did not do|stopped me
      |changed my mind)`,
    unless: '(rain*|dog|weather|closed|run|miles)',
  },
  {
    example: 'I sat in the garage with the engine running.',
    pattern: `(sat|sit|sitting) ~3 in the closed? [garage] with the (engine|car|motor)
      (running|on)`,
  },
];
