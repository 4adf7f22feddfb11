/** `vague` names nothing that is known before a fire, such as a rating or a forecast. */
export type TriggerTiming = 'early' | 'late' | 'vague';

/** Signs that a fire has already arrived, and decisions left to the day. */
const LATE_CUE_PATTERNS = [
  /\b(smok[ey]y?|flames?|embers?|ash|glow(ing)?|spot fires?|sirens?|helicopters?|bombers?)\b/,
  /\b(see|sees|seen|spot|smell|hear)( (a|the|any))? (bush ?)?fires?\b(?! (danger|ban|rating|weather|starts?))/,
  /\bsky\b.*\b(red|orange|dark|black)\b/,
  /\b(fire|bushfire|front|it)('s| is| gets| comes| looks)?( (too|really|very|getting))? (close|closer|coming|approach\w*|visible|reach\w*|arrives|cross\w*|jumps|hits|heading|threaten\w*|towards?|within|burning|our way)\b/,
  /\b(fire|bushfire|front)('s| is| gets| comes)? (at|on|over|to) (the|our)\b/,
  /\b(evacuat(ion|ed)|(told|tells? (us|me)) to|(emergency|official) (warning|alert)|watch (and|&) act)\b/,
  /\b(wait and see|see (what happens|how)|last (minute|moment)|by ear|decide on the day|as long as possible)\b/,
  /\b(looks?|gets?|feels?)( (too|really))? (bad|dangerous|unsafe|serious|scary)\b/,
  /\b(neighbours?|everyone else|others) (leaves?|go|goes|start|are leaving)\b/,
];

/** Messages that may never come. They are late unless the clause says that they carry a forecast. */
const MESSAGE_CUE_PATTERNS = [
  /\b(told|tells?|ordered|advised|knocks?|doorknock\w*|warnings?|alerts?)\b/,
  /\b(police|cops|firies|firefighters?|brigade|authorities|cfa|rfs|cfs|dfes|ses)\b.*\b(says?|comes?|arrives?|calls?|turns? up)\b/,
  /\b(get|gets|receive) (a|an|the)( \w+)? (text|sms|message|call|notification)\b/,
];

const FORECAST_PATTERN =
  /\b(extreme|catastrophic|high or|rating|rated|fire (danger|ban|weather|risk|days?|season)|fdr|tfb|toban|forecasts?|tomorrow|heatwave|degrees)\b/;
const EARLY_START_PATTERN = /\b((night|day|evening) before|(bush)?fire (starts|breaks out))\b/;

const CLAUSE_BOUNDARY_PATTERN =
  /[.,;:!?\n]|\b(?:and then|but|if(?<!even if)|when|as soon as|once)\b/;
/** Matches from a phrase such as "don't wait for" or "before any" to the end of its clause. */
const NEGATED_SPAN_PATTERN =
  /\b((don'?t|won'?t|never|not?|without) (wait|rely)\w*|(?<!(night|day|evening|morning) )before|even (if|with|without)|regardless|whether or not|\w+ or no)\b.*/;

function isLateClause(clause: string): boolean {
  const affirmedText = clause.replace(NEGATED_SPAN_PATTERN, '');
  const patterns = FORECAST_PATTERN.test(clause)
    ? LATE_CUE_PATTERNS
    : [...LATE_CUE_PATTERNS, ...MESSAGE_CUE_PATTERNS];
  return patterns.some((pattern) => pattern.test(affirmedText));
}

/** True when `leaveWhen` names Catastrophic and no lower threshold. */
export function isCatastrophicOnly(leaveWhen: string): boolean {
  return /\bcatastrophic\b/i.test(leaveWhen) && !/\b(extreme|high|fire ban|tfb)\b/i.test(leaveWhen);
}

/**
 * Classifies `leaveWhen` by English keywords, so the result is advice and never blocks a plan.
 * Late phrasings are open-ended and sound ones are few, so `early` requires positive evidence.
 */
export function classifyTrigger(leaveWhen: string): TriggerTiming {
  const text = leaveWhen
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[^\S\n]+/g, ' ');
  if (text.split(CLAUSE_BOUNDARY_PATTERN).some(isLateClause)) {
    return 'late';
  }
  return FORECAST_PATTERN.test(text) || EARLY_START_PATTERN.test(text) ? 'early' : 'vague';
}
