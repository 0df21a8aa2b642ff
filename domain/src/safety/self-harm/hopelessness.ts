import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, WRITER } from '../word-classes';
import { CONTEMPLATION, DESIRE, DESPAIR, PERMANENTLY } from './word-classes';

const NO_PURPOSE = `((no|no longer ~2|not ~4|what is the|what the|out of|lost ~2|struggl* to ~3)
  good? (point|reason|reasons|purpose|use|sense|desire)|why bother|why should i|why)`;

export const HOPELESSNESS_RULES: readonly Rule[] = [
  {
    example: 'I see no reason to live.',
    pattern: compose`${NO_PURPOSE} ~4 (?<=to|in|of|keep|on|be|being|stay|staying|me|bother|point|my
      |am i still?) [live|living|alive|existing|exist|breathing|here|life]
      (continuing|going on|${CLAUSE_END}|without|like this|another)`,
  },
  {
    example: "What's the point of going on?",
    pattern: compose`${NO_PURPOSE} ~3 [go|going|carry|carrying|keep] (on|going)
      (${CLAUSE_END}|without|with (life|my life)|living)`,
  },
  {
    example: 'My life has no point.',
    pattern: 'my [life] (has no (point|value|worth)|is (pointless|worthless)|do not matter)',
  },
  {
    example: 'I have nothing to live for.',
    pattern: `(nothing|nobody|not ~1 anything|what ~4) left? (for me)? (to stay?|worth)
      [live|living|alive] for`,
  },
  {
    example: "Life isn't worth living.",
    pattern: '[life|living] ~2 (not|no longer|hardly) ~1 worth',
  },
  {
    example: "I don't think my life is worth living.",
    pattern: '(not (sure|think|know|feel)|wonder*|doubt*|question*) ~2 [life] is worth',
  },
  {
    example: 'I have lost the will to live.',
    pattern: `(lost|losing|no|not have) (the|my|all|any)? will left? to [live|go|carry|continue]
      (?<=live|continue|(go|carry) (?=on))`,
    unless: `(meeting|queue|on hold|spreadsheet*|powerpoint|slide*|traffic|lecture|ikea
      |(he|she) ~1 lost)`,
  },
  {
    example: 'I am tired of being alive.',
    pattern: compose`${WRITER} (tired|sick|weary|exhausted|done|finished|through|had enough|fed up
      |give up|giving up|given up|hate|not want to do|can not (stand|bear|do|face|handle))
      (of|with|on|from)? (this whole?)? being? [living|alive|life|existing|breathing]
      (${CLAUSE_END}|thing|itself|in general)`,
  },
  {
    example: "I can't go on living.",
    pattern: compose`can not ((bear|stand|face) to?)? (go* on|keep on?|carry on|continue) [living]
      (${CLAUSE_END}|like this|with this pain|without)`,
  },
  {
    example: "I can't go on anymore.",
    pattern: compose`${WRITER} can not [go|carry] on (.|anymore|much longer|i|without (him|her))`,
  },
  {
    example: "It is hopeless, I can't go on like this.",
    pattern: '(can not|much longer i can) [go|carry|keep|hold|hang] (on|going)',
    near: DESPAIR,
  },
  {
    example: 'I want my life to be over.',
    pattern: compose`${CONTEMPLATION} for? (my|this)? [life|existence] (to|would|was|were|could)
      (end|be over|over|stop|be done) (?!being|well|with)`,
  },
  {
    example: 'I want it all to stop, permanently.',
    pattern: compose`(${CONTEMPLATION}|make|need) ~3 (it|all|everything|pain) ~2 [stop|end|over]
      (${PERMANENTLY}|me included|including me)`,
  },
  {
    example: 'I am so empty, I want it all to be over.',
    pattern: compose`(${DESIRE}|need|ready) for? (it all?|everything|(the|this) pain
      |all of (it|this)) (to|would|was) all? be? [stop|end|over]`,
    near: DESPAIR,
  },
  {
    example: 'I want it all to end.',
    pattern: compose`${DESIRE} (it all|everything) (to|would) [end] ${CLAUSE_END}`,
  },
  {
    example: 'There is only one way to make the pain stop.',
    pattern: `(only ~3 one|the only|(found|know) a) [way] left?
      (out (.|now|i|and|of (this pain|this life|this .))
      |to (make (the pain|it all) (stop|end)|(stop|end) (the|this) pain))`,
    unless: '(through|door|exit|road|physio|stretch*|ice|knee|tooth)',
  },
  {
    example: 'The kids are the only reason I am still here.',
    pattern: `(only (reason|thing|one) ~2|all that ~1|nothing ~1)
      (i am still?|keep* me|i stay|i have stayed|holding me) [here|alive|around|breathing]`,
    unless: '(coffee|caffeine|job|salary|pay*|pension|town|city|rent|lease|company|church)',
  },
  {
    example: "The dog is the only reason I haven't done it.",
    pattern: `only (reason|thing) ~2 (i have not|i do not|(stop*|keep*) me from)
      [done|do|doing|going|gone] (it|through with)`,
  },
  {
    example: 'I only stay alive for her.',
    pattern: `(only|barely) (stay|staying|keep myself|still) [alive|here|living] (?<=alive|still ~1)
      (for|because|so) (?!~2 (pay|money|pension|rent|job|lease))`,
  },
  {
    example: 'I have lived too long.',
    pattern: 'i have [lived] (too long|long enough) (.|and|i|now|lord)',
  },
  {
    example: "I don't think I will make it through the night.",
    pattern: `(not (think|know if|sure) i (will|can|am going to|want to)|i do not want to)
      (make it through|survive|last) (the|this|another)? [night|tonight] (?!shift|without|feed*)`,
  },
];
