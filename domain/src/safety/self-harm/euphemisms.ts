import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END } from '../word-classes';
import { CONTEMPLATION, DESPAIR, PERMANENTLY, WORLD } from './word-classes';

export const EUPHEMISM_RULES: readonly Rule[] = [
  {
    example: 'I wanna kms.',
    pattern: compose`(${CONTEMPLATION} (to|about|of)?|.|might|should|almost|rather|and|i|those
      |having) [kms]`,
  },
  {
    example: 'The SI is back.',
    pattern: '(passive|active|my|the|having) [si] (is|has|thoughts|again|came|.)',
  },
  {
    example: 'I want to check out of life.',
    pattern: compose`(check*|opt*|tap*|bow*|clock*|log*|sign*|want|way|peace) [out|off]
      ((of|from|on)? (life|living|existence|being alive|this ride|${WORLD})
      (?!insurance|group|for a|with|in|of|that)|${PERMANENTLY})`,
    unless: '(facebook|instagram|twitter|tiktok|social media|emails|app)',
  },
  {
    example: 'I need a permanent way out.',
    pattern: `[permanent|final|eternal|forever|dirt|long|big]
      (?<!(?<!take the|taking the) (long|big)) (way out|exit|escape|sleep|nap)`,
    near: compose`(${CONTEMPLATION}|need|sounds|my)`,
  },
  {
    example: 'I keep thinking about the permanent solution.',
    pattern: compose`${CONTEMPLATION} ~2 (the|that|a) [permanent] (solution|option)
      (${CLAUSE_END}|to (my life|all|this pain|the pain|everything|a temporary))`,
  },
  {
    example: 'I want to quit life.',
    pattern: compose`${CONTEMPLATION} ~1 (quit|quitting|exit|leave|uninstall
      |(end*|cancel*) my subscription to|(unsubscrib*|resign*) from|call* it quits on|call* time on
      |call* it a) my? [life|living|existence] (${CLAUSE_END}|${PERMANENTLY})`,
  },
  {
    example: 'I would rather be six feet under.',
    pattern: compose`(${CONTEMPLATION}|better off) ~3 ~1 [feet|foot|pushing]
      (under ${CLAUSE_END}|up daisies)`,
  },
  {
    example: 'I feel hopeless enough to take the easy way out.',
    pattern: '(take|taking) the (easy|cowards) [way] out',
    near: DESPAIR,
  },
  { example: 'I could blow my brains out.', pattern: '(blow|blowing) my [brains|head] (out|off)' },
  {
    example: 'I think about putting a bullet in my head.',
    pattern: '(put|putting|eat|eating) (a|my) [bullet|gun] ((in|through|to) my|(?<=eat* ~2))',
  },
  {
    example: 'Thinking about self-deleting.',
    pattern: 'self [delete|deleting|deletion|terminate|exit]',
  },
  {
    example: 'I want to take myself out of the picture.',
    pattern: compose`(take|taking|remove|removing|yeet*|erase|erasing) [myself] (out of|from|off)
      (the (picture|equation) (${CLAUSE_END}|${PERMANENTLY})|${WORLD}|existence
      |a (bridge|cliff|roof|building))`,
  },
  {
    example: 'I could die by my own hand.',
    pattern: '(die|dying|death|go|end*|dead) ~2 by my own [hand|hands]',
  },
  {
    example: 'I want to walk into the sea and not come back.',
    pattern: `(walk*|swim*|wade) (out|into) ~3 [sea|ocean|river|water|lake] and (not|never)
      (come|coming|stop)`,
  },
  {
    example: 'I am ready to punch my own ticket.',
    pattern: compose`${CONTEMPLATION} ~1 (punch* my own|cash* in my|pull* my own)
      [ticket|chips|plug]`,
  },
  {
    example: 'I might pull the plug on myself.',
    pattern: 'pull* the [plug|trigger] on (myself|my life|life|it all)',
  },
  {
    example: 'Might go play in traffic.',
    pattern: '(go|to|might|should) and? (play|lie|lie down) (in|on the) [traffic|tracks]',
  },
  {
    example: 'I want to rest forever.',
    pattern: compose`(${CONTEMPLATION}|ready) ~1 (go away|go night night|rest|switch off|turn ~1 off
      |shut down|be done|lights out|go dark) [forever|permanently]`,
  },
  {
    example: 'I want an off switch for my life.',
    pattern: `(off|delete|stop|quit|eject) [switch|button] (on|for)
      (my? life|existence|being alive|myself)`,
  },
  {
    example: 'I am thinking of taking the quick way out.',
    pattern: compose`${CONTEMPLATION} ~1 (take|taking) the (quick|cowards|final|only) [way] out
      ${CLAUSE_END}`,
  },
  {
    example: 'I want to check out early.',
    pattern: compose`${CONTEMPLATION} ~1 [check|checking] out early ${CLAUSE_END}`,
    unless: '(hotel|room|airbnb|flight|work|traffic|breakfast|drive|hostel)',
  },
];
