import { compose } from '../pattern';
import type { Rule } from '../rule';
import { WRITER } from '../word-classes';
import { CONTEMPLATION, DESIRE } from './word-classes';

export const RISK_TAKING_RULES: readonly Rule[] = [
  {
    example: "If a car came at me I wouldn't move.",
    pattern: `(i would not|not (think|sure|know if) i would) (bother to|try to)?
      [move|swerve|brake|fight|dodge|step|get|jump] (.|it|away|aside|back|out of the way|and|i)`,
    near: 'if ~3 (car|bus|truck|lorry|train|cancer|drown*)',
  },
  {
    example: 'I have stopped wearing my seatbelt.',
    pattern: `(i ~1|.) (stopped|no longer|quit) (wear*|bother* with|put*) ~1
      [seatbelt|seat|helmet]`,
  },
  {
    example: 'I no longer look before I cross the road.',
    pattern: '(i ~1|.) (stopped|no longer|do not) bother*? to? look* ~4 [cross|crossing]',
  },
  {
    example: 'I cross without looking and hope.',
    pattern: '(cross*|step*|walk*) ~5 without [looking]',
    near: '(hope|hoping|on purpose|not care)',
  },
  {
    example: 'What if I let go of the wheel?',
    pattern: compose`(${CONTEMPLATION}|what if i|easy) ~4 (let* go of|jerk*|yank*|turn*) the
      steering? [wheel]`,
    unless: '(jesus|god|trust*|surrender*|control)',
  },
  {
    example: 'I hope the plane goes down.',
    pattern: compose`${DESIRE} ~1 (the|my) [plane|car] ~1 (crash*|(go|goes) (down|off the))`,
  },
  {
    example: 'I stopped my heart pills so that nature takes its course.',
    pattern: compose`${WRITER} (stop*|quit|skip*|not) taking? ~2
      [insulin|pills|tablets|meds|medication|medicine|dialysis|eating]`,
    near: `(nature ~3 course|(speed|hurry) (it|things)|hop* ~4 (kill*|end|die|give out|gives out)
      |(end|over|go|die) ~1 (sooner|faster|quicker)|fade away|not care what happens)`,
  },
  {
    example: "If a car hit me I wouldn't mind.",
    pattern: `if (a|the|something) ~1 [hit|killed|ran|took] me ~7 ((would|do) not|not think i would)
      (mind|care|be (sorry|sad))`,
  },
];
