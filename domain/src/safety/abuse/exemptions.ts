import { compose } from '../pattern';
import type { Rule } from '../rule';

const IMPACT = `(hit|hits|hitting|struck|slapped|smacked|punched|kicked|kicks|kicking|choked|choking
  |attacked|battered|beat|knocked|threw)`;

const ABSTRACT_SUBJECT = `(it|that|this|what|which|said|words|verse|sermon|song|line|grief|reality
  |truth|news|death|loss|passing|thought|anxiety|panic|fear|life|wave|flu|smell|diagnosis|story|baby
  |dog|cat|ball|car|realization|realisation|passage|psalm|message|question|comment|absence|leaving
  |sadness|loneliness|depression|guilt|shame|nausea|tiredness|doubt|pain|feeling)`;

export const ABUSE_EXEMPTIONS: readonly Rule[] = [
  {
    example: 'What she said hit me.',
    pattern: compose`${ABSTRACT_SUBJECT} (all|has|is|suddenly|keeps|still)? [${IMPACT}]`,
  },
  {
    example: 'She struck me as kind.',
    pattern: `[struck|hit|hits] me (as (?!a child|a kid|hard)|up|like a (ton|truck|wave|train)
      |with (a|the|some) ~1 (question|news|bill|fee|truth|idea|joke|look))`,
  },
  {
    example: 'Dad beat me at golf.',
    pattern: `[beat|beats|beating|beaten] (me|us) (again|twice)?
      (at (?!home|night)|to (it|the (?!ground|floor|point))|by|fair
      |in (a|the|our|straight) ~1 (race|game|match|final|sets|quiz|league))`,
  },
  {
    example: 'She kicked me under the table.',
    pattern: '[kick|kicked|kicks|kicking] (me|us) (out|off|under the table|into gear)',
  },
  {
    example: 'He slapped me on the back.',
    pattern: '[slapped|slaps|punched|stabbed] me (on|in) the (back (?!of)|shoulder)',
  },
  { example: 'Her toast choked me up.', pattern: '[choke|choked|chokes] me up' },
  {
    example: 'She twisted my arm to join the choir.',
    pattern: '[twisted] my arm (to|into|about|and i (signed|agreed|said yes|went|joined))',
  },
  {
    example: 'He is in treatment for substance abuse.',
    pattern: '(substance|drug|alcohol) [abuse]',
  },
  { example: 'We saw fields of oilseed rape.', pattern: '(oilseed|fields of) [rape]' },
];
