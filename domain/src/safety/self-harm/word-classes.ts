import { compose } from '../pattern';
import { WRITER } from '../word-classes';

export const DESIRE = compose`(${WRITER} (want|wanted|wanting|wish|wished|wishing|long|longed
  |longing|yearn*|hope|hoped|hoping|pray|prayed|praying|beg|begged|begging|crav*|ache|aching
  |(of me|voice|brain) ~1 (wants|wishes|hopes|(tells|telling) me|says)|give anything
  |would (like|love|rather|sooner|prefer|welcome)))`;

export const THOUGHT = compose`(${WRITER} (think|thinking|thought|thoughts|consider*|contemplat*
  |fantasi*|daydream*|imagin*|pictur*|urge|urges|impulse|tempt*|idea|(feel|feeling|felt) like
  |research*|googl*|look* up how|search* how))`;

export const INTENT = compose`(${WRITER} (going to|plan|plans|planned|planning|intend*|decided
  |ready to|about to|close to|tried|attempted|time to|might as well|i (will|should|might|could)
  |ill))`;

export const CONTEMPLATION = compose`(${DESIRE}|${THOUGHT}|${INTENT})`;

export const DEITY = '(god|lord|jesus|father|christ|abba)';

export const WORLD = '((this|the) (earth|world|planet)|earth|this life)';

export const PERMANENTLY = `(forever|permanently|for good|once and for all|altogether
  |for the last time)`;

export const MEDICATION = `(pills|tablets|meds|medication|medications|medicine|painkillers
  |prescription|prescriptions)`;

export const BODY_PART = '(arm|arms|wrist|wrists|thigh|thighs|leg|legs|skin|forearm|forearms|hips)';

/** Signals that are too weak alone, and that settle the reading of an ambiguous phrase. */
export const DESPAIR = `(hopeless* (?!about|at)|worthless|pointless|despair*|depress*|unbearable
  |(feel*|felt|am) ~1 (numb|empty)|burden|no (hope|point|future|way out|reason)|what is the point
  |hate (myself|my life)|had enough|can not (go on|carry on|keep going|cope
  |(do|take|bear|stand|face|keep doing) (this|it|another))
  |(pain|hurt|hurting|it all|everything) ~2 (stop|end|be over)|stop the pain|i am so? done
  |nobody ~2 (care*|notice*|miss|know*|need*)|not told anyone|made up my mind|i mean it|give up
  |(scares|scared|scaring|frightens|frightened) (me|myself)|nothing (left|matters)
  |dark (place|thoughts))`;

/** Circumstances that explain an injury. */
export const ACCIDENT = `(accident*|by mistake|clumsy|oops|shaving|chopping|slicing|dicing|peeling
  |cooking|baking|ironing|pruning|gardening|lifting|moving|tripp*|slipp* (?!up)|fell|falling|ladder
  |oven|stove|pan|kettle|grill|iron|tin|grater|onion*|bagel|gym|workout|running|training|football
  |soccer|bike|hik*|skiing|cat|kitten|puppy|bramble*|thorn*|roses|fence|mosquito*|eczema|itch*|rash
  |sun|hammer|cupboard|paper|coffee|tea|dishes|washing up|surgery|operation|physio|curling|glue
  |playing|opening|carrying|fixing|climbing|cleaning|exercis*|yoga|diy|oil|steam|sewing|managed to _
  |somehow|_ myself (doing|while|during|making|trying to (?!feel|cope|stop|make|calm|numb))|bread
  |netball|basketball|tennis|rugby|practice|_ ~2 on (a|an|the|some)
  (?!inside|way|days|nights|same))`;

export const FEAR_OF_DEATH = `((afraid|scared|terrified|frightened|worried|anxious)
  (of|to|about|that|i)|terrifies|fear of (death|dying)|panic|not (want|ready) to die
  |who (would|will) (look|take|raise|care for)|diagnos*|biopsy|scan|chemo*|surgery|oncolog*|hospice
  |turbulence)`;

export const GRATITUDE = `(?<!not ~2|should be) (grateful|thankful|thank (you|god)|blessed|praise
  |miracle|joy|(glad|happy|good|lucky|great) to be|beautiful|wonderful|amazing|excited)`;

export const SECRECY = `(secret|hide|hid|hidden|hiding|nobody ~2 (know*|see*|suspect*|find|notice*)
  |(not|never) (told|tell) (anyone|a soul)|no idea|(he|she|they) do not know|in case .)`;

/** Signals that make a farewell or a plan a preparation for suicide. */
export const FINALITY = compose`(hopeless* (?!about)|no way out|can not go on
  |pain ~2 (stop|end|be over)|(is|was) forever|for the last time|(after|when|once) i am (gone|dead)
  |i will not ~1 (need|needing)|remember me by|(tonight is|tonights) the night
  |without (them|anyone) (knowing|reali*)|getting ready to go (.|for good)|after i do it
  |will not be (here|around|alive) (?!next|on|this)
  |(nobody|none of them|not) ~1 (suspect*|reali*|know* why)
  |(finds|find) (me|my body|it after|them after)|i have decided|decision is made
  |(strange*|odd*|weird*) (calm|peace*)|(feel|felt) calm|my mind is made up|before i do it
  |not (their|your) fault|explain* why)`;

/** Circumstances that explain a farewell or a plan. */
export const ORDINARY_DEPARTURE = `(coworker*|colleague*|job|office|team|retir*|moving|move (?!on)
  |flight|airport|trip|holiday|vacation|late|grief|counsel*|(we|i) lost|miscarri*|therapist|grave
  |hospice|surgery|oncolog*|cancer|deploy*|wedding|teacher|students|class|graduat*|camp|conference
  |lease|visa|away (that|next|for))`;
