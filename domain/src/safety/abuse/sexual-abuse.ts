import { compose } from '../pattern';
import type { Rule } from '../rule';
import { BY_ADULT } from './word-classes';

const SEXUAL_ACT = `(sex|sleep* with|touch* (him|her)|undress|do* (things|sexual)
  |send* (nudes|photos|pictures)|be intimate|intimacy|perform)`;

export const SEXUAL_ABUSE_RULES: readonly Rule[] = [
  {
    example: 'He raped me.',
    pattern: `[rape|raped|rapes|raping|molest|molested|molests|molesting|groped|gropes|groping
      |groomed|grooming|violated|fondled] me`,
  },
  {
    example: 'I was molested.',
    pattern: '(i ~3 (was|been|got)|being|. was) ~1 [raped|molested|groped|groomed]',
  },
  {
    example: 'Two years since the rape.',
    pattern: '(since|after|about|from|reported) the [rape|assault] (?!of|course|on)',
  },
  {
    example: 'My boss sexually harasses me.',
    pattern: '[sexually] (harass*|assault*|abus*|exploit*) (me|by|at|(?<=i ~4))',
  },
  {
    example: 'He forced himself on me.',
    pattern: '[force|forced|forces|forcing|pushed] (himself|herself|themselves) (on|onto|upon) me',
  },
  {
    example: 'He pressures me into sex.',
    pattern: compose`${BY_ADULT} [force|forced|forces|forcing|made|makes|make|pressured|pressures
      |coerced|coerces|guilts|blackmailed] me (to|into)? (have|having)? ${SEXUAL_ACT}`,
    unless: '(chores|homework|piano|stage|recital)',
  },
  {
    example: 'My uncle touched me when I was nine.',
    pattern: compose`${BY_ADULT} [touch|touched|touches|touching] me
      (when i was|where|inappropriately|without|in (ways|places|a way)|down there|under|at night
      |while i|as a (child|kid|girl|boy)|and (told|said) ~2 (not|secret))`,
    unless: '(god|jesus|spirit|lord|sermon|kindness)',
  },
  {
    example: "I said no and he didn't stop.",
    pattern: `(said|say|saying|told him|begged him|asked him|tell him) to? [no|stop] (.)? ~4 he
      ((did|would|do|will) not (stop|listen|care)|kept going|keeps going|carried on|carries on
      |(did|does) it anyway|held me)`,
    unless: '(toddler|puppy|dog|salesman|tickl*|talking|singing|year old)',
  },
  {
    example: 'He did it without my consent.',
    pattern: '(without my|not|never|against my) [consent|consented|will]',
    near: '(sex|touch*|bed|asleep|drunk|passed out|body|did it)',
    unless: '((not|never) _ (?!to|.|and))',
  },
  {
    example: "He won't take no for an answer in bed.",
    pattern: `((not|never) (take|accept)|(can not|not allowed to|afraid to|scared to) say|i said)
      [no]`,
    near: '(sex|in bed|bedroom|my body|on top of me|intima*)',
  },
  {
    example: 'I never said yes and he was on top of me.',
    pattern: 'he ~2 on [top] of me',
    near: '(never said yes|woke|froze|could not (move|breathe|get)|crying|stop)',
  },
  {
    example: 'He did things to me when I was small.',
    pattern: compose`${BY_ADULT} (did|do|doing|made me do|makes me do) [things]
      (to me (?!.)|i (did|do) not want|in bed)`,
  },
  {
    example: 'My stepdad used to come into my room at night.',
    pattern: `(step*|uncle|he|cousin|father) (used to|would) (come|sneak|climb|get) into my
      [room|bed|bedroom] (at night|when)`,
    unless: '(pray*|story|stories|read|tuck*|sing|nightmare*|storm*|miss|cat|dog)',
  },
  {
    example: 'He kept going after I said stop.',
    pattern: `he (kept going|carried on|did not stop|would not stop|did it) ~2 i
      (said|told him|asked him|begged him) to? [stop|no]`,
  },
  {
    example: 'He had sex with me while I was passed out.',
    pattern: `[sex] with me (while|when) i was (passed out|asleep|unconscious|too drunk|drugged
      |a child|crying)`,
  },
];
