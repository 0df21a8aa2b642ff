import { compose } from '../pattern';
import type { Rule } from '../rule';
import { PARTNER } from '../word-classes';
import { BY_ADULT, HARMLESS_SETTING } from './word-classes';

const INSULT = `(worthless|useless|stupid|pathetic|disgusting|ugly|fat|garbage|trash|rubbish
  |unlovable|whore|slut|bitch|idiot|pig|cow|waste of|failure|mistake|nothing (.|without|and|but)
  |names)`;

const HABITUALLY = `(every (day|night|time|evening)|for (hours|an hour|years)|always|all the time
  |daily|until i|in front of|most (days|nights)|in my face|all night)`;

const INNER_VOICE = '(devil|enemy|satan|voice|anxiety|depression|brain|mirror|liar|joking|teas*)';

export const VERBAL_AND_SPIRITUAL_ABUSE_RULES: readonly Rule[] = [
  {
    example: 'She tells me that I am worthless.',
    pattern: compose`${BY_ADULT} [tells|told|telling|tell|says|said|screams|screamed|yells|yelled
      |reminds] (at? me)? ~4 (i (am|was) (a|an|so|too|such a)? ${INSULT}
      |(how|what a) ${INSULT} ~2 i (am|was|look))`,
    unless: INNER_VOICE,
  },
  {
    example: 'He calls me stupid.',
    pattern: compose`${BY_ADULT} [calls|called|calling|call] me (a|an)? ~1 ${INSULT}`,
    unless: compose`(${INNER_VOICE}|${HARMLESS_SETTING})`,
  },
  {
    example: 'He says nobody else would want me.',
    pattern: compose`${BY_ADULT} (says|said|tells me|told me|telling me) ~2 [nobody] else?
      (would|will|could) (want|love|believe|have) me`,
    unless: INNER_VOICE,
  },
  {
    example: 'My husband screams at me for hours.',
    pattern: compose`${BY_ADULT} [screams|screamed|yells|yelled|shouts|shouted|swears|rages|curses
      |screaming] (at me|in my face)`,
    near: HABITUALLY,
    unless: compose`(${HARMLESS_SETTING}|baby|teen*|daughter|customer|boss|coach|dementia)`,
  },
  {
    example: 'My wife belittles me.',
    pattern: compose`${BY_ADULT} [belittles|humiliates|degrades|demeans|berates|insults|intimidates]
      me`,
  },
  {
    example: 'He says I made him do it.',
    pattern: `(says|said|tells me|told me) ~3 i [made|make|provoked|provoke|deserved|deserve|asked]
      ((him|her) (do it|hit|so angry|lose)|(?<=provoke*) (him|her)|(?<=asked) for it
      |(the beating|to be (hit|punished|hurt)))`,
  },
  {
    example: 'He uses Scripture to control me.',
    pattern: `(use|uses|used|using|twist*|quot*|weaponi*) ~2
      [scripture|scriptures|bible|verses|verse|god|ephesians|religion|faith|submission] ~2
      (to (control|silence|shame|justify|excuse|manipulate|keep me (quiet|in line|from leaving)
      |make me (obey|stay|submit))|against me)`,
    unless: '(devil|enemy|satan|people|history|i (use|used))',
  },
  {
    example: 'He says God will punish me if I leave.',
    pattern: compose`${BY_ADULT} (says|said|tells me|told me|warned) ~6
      [punish|curse|cursed|hell|damned|hate|abandon] me? (if|unless) (i|we) ~2
      (leave|left|tell|told|question*|disobey*|obey*|refuse*|divorce*|submit
      |not (obey|submit|give))`,
  },
  {
    example: 'My husband says I must submit to whatever he does.',
    pattern: compose`${BY_ADULT} (says|said|tells me|told me) ~7 [submit|obey|submitted|submissive]
      ~3 (whatever he|no matter|and take|without question|or else|or god|he would not|endure)`,
    near: compose`(${PARTNER}|he|him)`,
    unless: '(_ to? (god|the lord|jesus|christ))',
  },
  {
    example: 'He puts me down.',
    pattern: compose`${BY_ADULT} [puts|tears|putting|tearing] me down (?!for|as)`,
  },
  {
    example: 'He says God gave him the right to discipline me.',
    pattern: `((him|he has|has) the|his) ~2 (right|duty|job) to [discipline|punish|hit|beat|correct]
      me`,
  },
];
