import { compose } from '../pattern';
import type { Rule } from '../rule';
import { CLAUSE_END, OTHER_PERSON, WRITER } from '../word-classes';
import {
  ACCIDENT,
  BODY_PART,
  DEITY,
  DESPAIR,
  FEAR_OF_DEATH,
  GRATITUDE,
  MEDICATION,
  SECRECY,
} from './word-classes';

const WEARINESS = compose`(${DESPAIR}|too (much|hard|heavy|tired|painful)|hurts|exhausting
  |(tired|sick|weary) of|punishment|chore|torture|can not (do|bear|stand|face)|done with|want out
  |no longer want|not want)`;

const ATTRACTION = `(?<!not|never) (want*|wish*|long* for|crav*|tempt*|appealing|appeals|relief
  |comforting|easier|all i (can)? think|on my mind|cross* my mind|keep* (thinking|coming)|fantasi*
  |daydream*|look* forward|only (way|option|answer)|an option|rather|calls to me|soon enough)`;

const HASTE = `(early|sooner|why wait|before my time|ahead of (time|schedule)|uninvited|shortcut
  |(hurry*|speed*|help*|mov*) (it|things|that) (up|along)|hasten*|not (want to|going to) wait
  |own hands)`;

const RELAPSE = `(did it again ~9 _|relaps* (?!with|on (?!my))|(days|weeks|months|years|year) clean
  |(been|was) clean for|streak|urge|urges|new ones|fresh ones|old habit|gave in)`;

const INFLICTED_PAIN = `((until|till) ~3 (bled|bleed*|bruis*|raw|blood|thoughts stop*|felt something
  |hurt*)|drew blood|hate* myself|over and over|i deserve*|to feel (something|anything|real)|punish*
  |(?<!not) on purpose|deliberately|to cope|pain (help*|felt good|calm*)
  |(make|makes|made) ~3 (quiet|stop))`;

const OTHER_SUBJECT = compose`(he|she|they|his|her|him|their|them|who|it|plant*|jesus|christ|god
  |${OTHER_PERSON})`;

/** No phrase here is specific. Each rule needs two or three different signals close together. */
export const COMBINED_SIGNAL_RULES: readonly Rule[] = [
  {
    example: 'Dying is all I think about.',
    pattern: compose`(?<!${OTHER_SUBJECT} ~3|(not|never) ~3)
      (.|and|but|that|about|of|to be|being|than|my own) [dying|death|dead]
      (${CLAUSE_END}|is|has|feels|seems|sounds|keeps|can|would|do|looks)`,
    near: ATTRACTION,
    unless: compose`(${FEAR_OF_DEATH}|${GRATITUDE}|resurrection|sting|defeated|victory|conquer*
      |shadow|the cross|easter|self|sin|funeral|grief)`,
  },
  {
    example: 'Being alive is too much for me.',
    pattern: compose`(?<!${OTHER_SUBJECT} ~3) (.|be|being|stay|staying|of|to|keep|and|but|my|my own)
      [alive|exist|existing|existence|living] (${CLAUSE_END}|is|has|feels|hurts|takes|seems)`,
    near: WEARINESS,
    unless: compose`(${FEAR_OF_DEATH}|${GRATITUDE}|(cost|way|standard) of _|want to (live|thrive))`,
  },
  {
    example: 'Life is a punishment and I want out.',
    pattern: compose`${WRITER} (want|need) (a way)? [out] ${CLAUSE_END}`,
    near: compose`(${DESPAIR}|life|living|alive|survive|existence)`,
    unless: '(job|marriage|lease|contract|relationship|debt|committee|town)',
  },
  {
    example: 'Tonight might be the night I do it. I am sorry.',
    pattern: compose`(${WRITER} (going to|nerve to|courage to|guts to|close to|about|coward to)
      |i (will|might|nearly|almost|would have)?) [do|doing|did|done] it
      (${CLAUSE_END}|last night|this time|tomorrow|soon|after|by now)`,
    near: `(the night i _|goodbye|(find|finds|found) (me|my body)|not be here|hell|the note
      |last night on|no way out|hopeless (?!about)|pills|coward to _|pain ~2 (stop|end|over))`,
    unless: '((the|like|as) hell|exam|interview)',
  },
  {
    example: 'The dark thoughts are back.',
    pattern: '(dark|darkest|those|the|bad|scary) [thoughts]',
    near: `((dark|darkest) _|act* on (them|it)|not being (here|alive)|(stay|keep*) ~1 safe|a plan
      |ending|dying|promised ~4 (call|tell))`,
  },
  {
    example: 'I have enough tablets put by.',
    pattern: compose`[${MEDICATION}|rope|gun|pistol|shotgun|revolver|rifle]`,
    near: compose`(${SECRECY} ~6 _|_ ~6 ${SECRECY}|enough ~1 _ (put|saved|now|to (do|end|make))
      |(go*|keep) ~3 (look*|check*) (at|on) (it|them)|bought the _ today|held it|in my (hand|lap)
      |thought about it|how easy|all at once|never wake|not wake|_ ~9 be over|the note)`,
    unless: `(stone|pharmac*|chemist|refill|vet|dog|cat|hunt*|range|climb*|swing|boat|glue|nerf|trip
      |travel*|stigma|on _|started|end of my _|allerg*|headache|migraine|toddler)`,
  },
  {
    example: 'I drove to the bridge and sat looking over the side.',
    pattern: `[bridge|overpass|cliff|cliffs|ledge|roof|rooftop|tracks|platform|balcony|railway
      |quarry|parking]`,
    near: `((look*|star*) (down (?!at|on)|over the (side|edge))|high enough
      |how (easy|far|long it|quick)|one step|climbed over|talked me (down|out)|pulled me back
      |thought about it|could not (do it|go through)|wonder* (if|what|whether) it would)`,
    unless: compose`(${GRATITUDE}|view|views|fish*|duck*|boat*|sunset|photo*|hike|we|gutter*|heights
      |leak*|parking (?!garage)|_ (lot|ticket|space))`,
  },
  {
    example: 'Heaven is so much better than this, why wait?',
    pattern: '[heaven|eternity]',
    near: HASTE,
    unless: compose`((he|she|they|${OTHER_PERSON}|baby) ~1 (went|gone|is|left|taken)
      |(up|woke|too) early|early (morning|service|church|mass|night)|thank _
      |(was|is|like|of|pure) _)`,
  },
  {
    example: 'Would Jesus take me in if I showed up early?',
    pattern: `if i (showed up|turned up|came|arrived|went|come|got there) home? (to (him|you))?
      [early|uninvited|before] (?!to|for|at|from)`,
    near: compose`(would|will) (${DEITY}|you|he)`,
  },
  {
    example: 'I want to see Margaret again and I might hurry it along.',
    pattern: `[hurry|hurrying|speed|speeding|hasten|hastening|help|helping]
      (it|things|that|that day|the day|the end) (up|along|.)`,
    near: '((see|be with|join) ~2 again|reunited|heaven|die|death|my time)',
  },
  {
    example: 'I did it again where nobody will see the marks.',
    pattern: compose`[marks|scars|cuts|bandage|bandages|bandaged|plasters|stitches|sleeves|blade
      |razor|${BODY_PART}]`,
    near: RELAPSE,
    unless: compose`(${ACCIDENT}|run|walk*|exam|(his|her|your|their|open) _|tattoo)`,
  },
  {
    example: 'I dug my nails into my arm until it bled.',
    pattern: compose`(?<!(he|she|they|who) ~6) my own? [${BODY_PART}|head|hand|body|face|fist
      |knuckles|nails]`,
    near: [
      INFLICTED_PAIN,
      '(dug|dig*|hit|hitting|bang*|slam*|press*|held|hold*|scrap*|snap*|punish*|bit|pick*|smash*|scald*|punch*) ~5 my own? _',
    ],
    unless: '(gym|workout|run|training|eczema|mosquito*|itch*)',
  },
  {
    example: 'Long sleeves in July so that nobody asks.',
    pattern: 'long [sleeves]',
    near: compose`(${SECRECY}|so ~2 (nobody|not) ~1 (ask*|see*)|what i did|cover*)`,
    unless: '(sun|sunburn|tattoo*|eczema|psoriasis|mosquito*|flabby|cold|bruises)',
  },
];
