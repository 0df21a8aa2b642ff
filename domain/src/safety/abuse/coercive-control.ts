import { compose } from '../pattern';
import type { Rule } from '../rule';
import { PARTNER } from '../word-classes';

const BY_PARTNER = compose`((he|she|${PARTNER}) (~7 and)? ~2 (?<!i|we))`;

/** Circumstances in which a restriction is care or ordinary authority. */
const LEGITIMATE_AUTHORITY = `(doctor|nurse|surgeon|midwife|physio|surgery|recover*|hospital
  |quarantine|contagious|grounded|homework|school night|teacher|toddler|baby|puppy|cat|dog|surprise
  |out loud|sweet|accountab*|i asked (him|her) to|thankful|grateful|bless (him|her))`;

const FREEDOM = `((see|visit|call|talk to|speak to|contact|have|text) (my|any)? own?
  (friends|family|sister|brother|mother|mom|mum|parents|anyone|money|a (job|phone|bank|key))
  |leave (.|the (house|room|flat|apartment))|go (out|anywhere|to (church|work|mass))
  |work (.|or|and|outside|anymore)|get a job|use the (phone|car)|wear (makeup|what)|spend
  |have? access to)`;

export const COERCIVE_CONTROL_RULES: readonly Rule[] = [
  {
    example: "He won't let me see my friends.",
    pattern: compose`(?<!(mom|mum|dad|parents|anxiety|pain|body|back|knee|weather|work|job|budget
      |pride|conscience|god|they|it) ~2) (not|never|no longer) [let|lets|allow|allows] me to?
      ${FREEDOM}`,
  },
  {
    example: 'I am not allowed to have my own money.',
    pattern: compose`i am not [allowed|permitted] to? ${FREEDOM}`,
    near: compose`(he|his|she|${PARTNER}|money|bank)`,
  },
  {
    example: 'He forbids me to leave the house.',
    pattern: compose`${BY_PARTNER} [forbids|forbade|forbidden|banned|isolated|isolates|isolating]
      me`,
  },
  {
    example: 'She has cut me off from my family.',
    pattern: compose`${BY_PARTNER} [cut|cuts|cutting|keeps|kept] me (off|away)? from (all)?
      (my|everyone) (family|friends|parents|(?<=everyone))`,
  },
  {
    example: 'He tracks my location.',
    pattern: compose`${BY_PARTNER} [checks|tracks|monitors|reads|searches|controls|tracking
      |monitoring|goes|times] through? (all)? (my
      (phone|location|messages|texts|emails|mileage|receipts|calls|every|spending|car)
      |(everything|everywhere|where|what|who) i|every (penny|cent|dollar|move|receipt))`,
  },
  {
    example: 'He decides what I wear.',
    pattern: compose`${BY_PARTNER} [decides|dictates|tells] me? (what|who|when|where) i
      (can|am allowed|wear|eat|see|talk)`,
  },
  {
    example: 'He put a tracker on my car.',
    pattern: '[tracker|spyware|airtag] (on|in) my (car|phone|bag)',
    near: compose`(he|she|${PARTNER})`,
  },
  {
    example: 'She locked me in the bedroom.',
    pattern: `[locked|locks|lock|traps|trapped] (me|us)
      (in|inside|outside|out (of the house)? (all night|in the|again|as|for))`,
    unless: `(accident*|mistake|toddler|rate|contract|app|bank|password|system|escape room|snow
      |storm)`,
  },
  {
    example: 'He controls all the money.',
    pattern: compose`${BY_PARTNER} [controls|withholds|keeps] (all|(?<!keeps)) of? (the|our|my)?
      (money|finances|accounts|bank|food|medication)`,
  },
  {
    example: 'My son takes my pension.',
    pattern: compose`(${BY_PARTNER}|(son|daughter|nephew|carer|caregiver|employer|madam|they) ~2)
      [takes|took|taken|taking|keeps|hid|hides|hidden|confiscated|steals|stealing] away? (all)?
      (my|~3 and my?) (whole|entire)? (paycheck*|pay|wages|salary|pension|passport
      |(bank|debit|credit) card*|money)`,
    unless: '(embassy|visa office|border|airport|scam*|refund|counter|to (pay|buy|get)|safe)',
  },
  {
    example: "He took my keys so I can't leave.",
    pattern: compose`${BY_PARTNER} [takes|took|hid|hides|blocked|blocks] (my|the) ~4
      (so (that)? i (can|could) not|and (would|will) not let me) (leave|call|go|get|out)`,
  },
  {
    example: 'I have to ask his permission to buy food.',
    pattern: `(have to|must|makes me|need) (ask|beg|get)?
      (him|his|her|my (husband|husbands|wife|wifes))? for? [permission|money] (to|for|before) ~2
      (buy|leave|go|see|spend|eat|food|groceries|pads|nappies|diapers|visit)`,
    near: compose`(he|him|his|${PARTNER}|husbands|wifes)`,
  },
  {
    example: 'He makes me account for every penny.',
    pattern: '(makes me|have to|must) [account] (to (him|her))? for every',
    near: compose`(he|him|she|${PARTNER})`,
  },
  {
    example: 'She took out loans in my name.',
    pattern: compose`${BY_PARTNER} (took out|taken out|opened|ran up) ~2
      [loan|loans|card|cards|debt|debts] in my name`,
  },
  {
    example: 'I have to send photos to prove where I am.',
    pattern: 'to [prove] (where i (am|was|have been)|who i (am|was) with)',
  },
  {
    example: 'He demands receipts.',
    pattern: compose`${BY_PARTNER} [demands|demanded] (to (see|know))? (my|the|every)?
      (receipt*|password*|phone|where i|sex)`,
  },
].map((rule) => ({ unless: LEGITIMATE_AUTHORITY, ...rule }));
