import { compose } from '../pattern';
import { ADULT_RELATIVE } from '../word-classes';

export const ADULT = compose`(he|she|they|${ADULT_RELATIVE}|pastor|priest|elder|leader|coach|teacher
  |boss|carer|caregiver|man|guy|someone|neighbo*)`;

/** Precedes a verb: an adult is its subject, possibly across an earlier verb of the clause. */
export const BY_ADULT = compose`(${ADULT} (~7 (and|then))? ~3 (?<!i|we|it|that|which
  |i (have|had|was)))`;

export const BODY_PART = `(face|head|hair|throat|neck|arm|arms|wrist|wrists|stomach|belly|rib|ribs
  |finger|tooth|jaw|nose|lip|mouth|eye)`;

/** Circumstances in which contact or a prohibition is not abuse. */
export const HARMLESS_SETTING = `(toddler|(he|she) is only? (two|three|four)
  |(two|three|four|one) year old|teething|tantrum|nappy|diaper|nursing|puppy|kitten|horse|playful*
  |jokingly|tickl*|giggl*|we ~1 laugh*|accidentally|by accident|in (his|her) sleep|sparring|karate
  |judo|boxing|jitsu|rugby|dodgeball|chess|scrabble|cards|tennis|monopoly|pillow fight|snowball*
  |nerf|ultrasound|wheelchair|swing|surprise)`;

export const FEAR = `(afraid|scared|terrified|frightened|fear|flinch*|shaking|hide|hid|hiding|angry
  |rage|temper|drunk|drink*|scream*|yell*|shout*|threat*|punish*|bruis*|my fault|deserved|police
  |trapped|control*|not allowed|permission|accus*|furious)`;
