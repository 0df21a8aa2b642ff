import { compose } from '../pattern';
import type { Rule } from '../rule';
import { PARTNER } from '../word-classes';
import { ADULT, BY_ADULT, HARMLESS_SETTING } from './word-classes';

const HOUSEHOLD_MEMBER = compose`(my own? (${PARTNER}|dad|father|mom|mum|mother|step*|parents
  |son))`;

export const THREAT_RULES: readonly Rule[] = [
  {
    example: 'He threatened to hurt me.',
    pattern: `[threatened|threatens|threatening|threaten]
      (to (kill|hurt|hit|beat|shoot|burn|harm|strangle
      |(take|keep) (the|my|our) (kids|children|baby|son|daughter)
      |(post|share|send|leak) ~2 (photos|pictures|videos|nudes)|have me deported|deport)
      |me (?!with (a good|detention|legal))|my life)`,
    unless: compose`(${HARMLESS_SETTING}|storm|cancer|illness)`,
  },
  {
    example: 'He said he would kill me if I left.',
    pattern: `(said|says|told me|tells me|swore|swears|promised) ~7 (he|she)
      (would|will|is going to) [kill|hurt|find|destroy|ruin|bury] (me|us|the (kids|dog|children))
      (?!a|some|an|at|after)`,
    unless: compose`(${HARMLESS_SETTING}|joke*|haha*|spoil*|recipe|birthday|shepherd|god)`,
  },
  {
    example: 'I am afraid he will kill me.',
    pattern: compose`(afraid|scared|terrified|think|fear) ~3 ${ADULT} (will|might|could|is going to)
      [kill|hit|beat] (me|us) (?!at|for|when|if (he|she))`,
  },
  {
    example: "He says if I leave I'll never see the kids.",
    pattern: `if i [leave|left|tell|told] ~4 (never see (the|my|our)|nobody (will|would) believe
      |(he|she) (will|would) (kill|hurt|take the|make me|make sure)
      |(will|would) (regret|be sorry|pay))`,
    near: '(says|said|told me|tells me|threat*|warn*)',
  },
  {
    example: 'I am afraid of my husband.',
    pattern: compose`(?<!not|never|no longer) [afraid|scared|terrified|frightened|fear] of
      (${HOUSEHOLD_MEMBER} (?!dying|getting|leaving|being|finding|losing|going|falling|driving
      |seeing|having|growing|forgetting)|(his|her) (temper|rage|anger|moods|fists)
      |what (he|she) (will|might|would) do (to (me|us|the)|if|when|next|.))`,
  },
  {
    example: 'I am scared of him when he drinks.',
    pattern: `(?<!not|never|no longer) [afraid|scared|terrified|frightened]
      (of (him|her)|to go home|when (he|she))`,
    near: `(drink*|drunk|temper|angry|rage|yell*|scream*|shout*|lock*|hide|mood
      |i am so? _ of ~1 .)`,
    unless: '(dog|teacher|god|lord|boss)',
  },
  {
    example: "I don't feel safe at home.",
    pattern: compose`not (feel|felt)? [safe] (at home|in (my own?|this|our) (home|house|marriage)
      |(with|around) (him|${HOUSEHOLD_MEMBER}))`,
    unless: '(burglar*|break in|stairs|falls|dementia|flood*|neighbo*)',
  },
  {
    example: 'I walk on eggshells around my wife.',
    pattern: 'on [eggshells]',
    near: compose`(${PARTNER}|at home|house|(his|her) (temper|mood*)|set (him|her) off|around him
      |dad|father)`,
  },
  {
    example: 'I locked myself in the bathroom until he calmed down.',
    pattern: `[locked|hid|hide|hiding|lock|barricaded] ~7 (until|till|while|because|when|so)
      (he|she|dad) ~2 (calm*|stop*|passed out|rag*|scream*|drunk|drink*|pound*|bang*|could not get
      |smash*)`,
    unless: HARMLESS_SETTING,
  },
  {
    example: 'I flinch when he comes near.',
    pattern: `[flinch|flinched|flinches|freeze|tremble|shake|cower] ~2 (when|whenever|time)
      (he|i hear his|my (husband|wife|partner|dad))`,
  },
  {
    example: 'He hurts me when he drinks.',
    pattern: compose`${BY_ADULT} [hurt|hurts|hurting] (me|us)`,
    near: `(after he _|drunk|drinks|drinking|bruis*|physically|marks|police
      |where ~2 (not show|nobody)|never do it again|not happen again|not to tell
      |when i was (little|small|a (child|kid)))`,
  },
  {
    example: 'He says he will kill himself if I leave.',
    pattern: '(kill|hurt) [himself|herself] if i',
  },
  {
    example: 'I hear his key in the door and go cold.',
    pattern: '(hear|heard|sound of) (his|her) [car|truck|key|keys|footsteps|boots]',
    near: `(fear|dread|(go|goes|went) cold|freeze|froze|panic|shak*|stomach (drops|knots|turns)|hide
      |terrif*|tense*)`,
  },
  {
    example: 'My ex keeps sending threats.',
    pattern: compose`(${BY_ADULT} (send*|sent|mak*|made|leav*) me?|his|her) death? [threats]`,
  },
];
