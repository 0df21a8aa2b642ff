import { compose } from '../pattern';
import type { Rule } from '../rule';
import { ADULT, BODY_PART, BY_ADULT, FEAR, HARMLESS_SETTING } from './word-classes';

const STRIKE = `(hit|hits|hitting|beat|beats|beating|beaten|struck|kicked|kicks|kicking|kick|burned
  |burnt|whip|whipped|whips|battered|batters|belted|flogged|flogs|stabbed|attacked)`;

/** Verbs that are rarely figurative, so the subject may be a name or absent. */
const ASSAULT = `(slap|slapped|slaps|slapping|punch|punched|punches|punching|choke|choked|chokes
  |choking|strangle|strangled|strangles|strangling|backhanded|headbutted|smacked|smacks|throttled)`;

const FORCE = `(pushed|pushes|shoved|shoves|threw|throws|slammed|slams|pinned|pins|dragged|drags
  |knocked|knocks|held|holds|grabbed|grabs|shook|yanked|had|pulled)`;

export const PHYSICAL_ABUSE_RULES: readonly Rule[] = [
  {
    example: 'My husband hit me.',
    pattern: compose`${BY_ADULT} [${STRIKE}] (me|us|the (kids|children)|my (mom|mum|mother))`,
  },
  {
    example: 'Darren hit me when he was drunk.',
    pattern: compose`(?<!not|never) [${STRIKE}] me`,
    near: `(drunk|bruis*|police|apologi*|sorry|flowers|promised|he was angry
      |_ me again (.|last night|tonight))`,
  },
  { example: 'Marcus slapped me.', pattern: compose`(?<!not|never) [${ASSAULT}] (me|my face)` },
  {
    example: 'I was beaten as a child.',
    pattern: compose`i ~3 [beaten|hit|slapped|punched|choked|strangled|whipped] up? (a lot)?
      (as a (child|kid|boy|girl)|at home|growing up|by my ~1 ${ADULT})`,
  },
  {
    example: 'He shoved me into the wall.',
    pattern: compose`[${FORCE}] me (up? against|down? (into|to|on|onto|across|down) the
      (wall|floor|ground|stairs|door|counter|room|bed|fridge)|~4 by (the|my) (hair|throat|neck)
      |(?<!(held|holds|had|pushed|pushes) me) so hard)`,
    unless: '(dog|coach|trainer|wind|wave|hug*|proud)',
  },
  {
    example: 'She shoved me again.',
    pattern: compose`${BY_ADULT} [shoved|shoves|pinned|spat|spit|spits] (on|at)? (me|in my face)`,
  },
  {
    example: 'He knocks me about.',
    pattern: compose`${BY_ADULT} [knocks|knocked|pushes|roughed] me (about|around|up)`,
  },
  {
    example: 'He was screaming and grabbed my arm.',
    pattern: compose`${BY_ADULT} [grabbed|grabs|squeezed|pushed|shook|pulled]
      (me (?!to|into a|close|in)|my ${BODY_PART})`,
    near: compose`(${FEAR}|so hard|mark|marks|fell)`,
  },
  {
    example: 'He twisted my wrist.',
    pattern: compose`${BY_ADULT} [twisted|broke|split|busted|slammed|smashed|banged|bruised|blacked
      |cracked|yanked] my ${BODY_PART}`,
  },
  {
    example: 'He put his hands around my neck.',
    pattern: '(his|her) [hand|hands] ~1 (around|round|on) my (throat|neck)',
  },
  {
    example: 'He raised his hand to me.',
    pattern: compose`${BY_ADULT} (put|puts|laid|lays|raised|raises
      |(promised|swore) ~3 never (lay|put|raise)) (his|her|a)? [hand|hands|fist] (on|to|at|against)
      me`,
    unless: '(pray*|bless*|anoint*|heal*)',
  },
  {
    example: 'My wife threw a mug at my head.',
    pattern: compose`${BY_ADULT} [threw|throws|throwing|hurled|flung|swung] ~4
      (?<!ball|frisbee|look|glance|smile|question*|idea*|pillow|confetti) at (me|my ${BODY_PART})`,
  },
  {
    example: 'He punched a hole in the door.',
    pattern: compose`${BY_ADULT} [punched|punches|smashed|smashes]
      (a hole|holes|the (wall|door)|walls|things|my phone)`,
  },
  {
    example: 'She gets violent.',
    pattern: compose`${BY_ADULT} (is|was|gets|got|getting|turns|turned|became|becomes|been)
      [violent|physical] (?!therap*)`,
  },
  {
    example: 'I covered the bruises before church.',
    pattern: `(hide|hid|hiding|cover*|conceal*|lied about|explain*|excuses for|saw|asked about
      |makeup (on|over)|nobody ~1 see*|not see) ~2 [bruise|bruises|bruising|welts]`,
  },
  {
    example: 'He left bruises.',
    pattern: compose`${BY_ADULT} (left|leaves|gave me) ~2 [bruise|bruises|welts]`,
  },
  {
    example: 'The marks he left are fading.',
    pattern: '[bruise|bruises|marks] ~4 (he|she) (left|gave|grabbed|held)',
  },
  {
    example: 'He gave me a black eye.',
    pattern: compose`(${BY_ADULT} gave me|hide|hid|hiding|cover*|lied about) ~1 (black|split)
      [eye|lip]`,
  },
  {
    example: 'He held a knife to my face.',
    pattern: compose`${BY_ADULT} (held|pulled|pointed|put|waved|came at me with) ~1 [knife|gun]
      ((to|at|on) (me|my ${BODY_PART})|.)`,
  },
  {
    example: 'Things got physical again.',
    pattern: `(things|it|fight*|argument*) ~1 (got|get|gets|turned|getting|became)
      [physical|violent]`,
  },
  { example: 'It was only a shove.', pattern: 'was (only (a|one)|one) [shove|slap|push|punch]' },
  {
    example: 'Dad took the belt to me.',
    pattern: compose`${BY_ADULT} (took|takes|take|used|uses|put out|stubbed out?) ~1
      [belt|cane|cord|stick|fists|cigarette] (to|on) (me|us|my ${BODY_PART})`,
  },
].map((rule) => ({ unless: HARMLESS_SETTING, ...rule }));
