// Wording that occurs in the KJV, but that people also use without quoting it.

const FUNCTION_WORDS = `
  a an the this that these those some any all no not
  i me my mine you your yours he him his she her it its we us our they them their
  who whom whose what which when where why how here there now then again also too
  am is are was were be been have has had do does did done
  can cannot could may might must shall should will would
  about after at away back before by down for from in into of off on out over to up with
  and as because but if or so than yet`;

const COMMON_VERBS = `
  ask asked bring brought call called come came find found give gave given go went gone
  hear heard help helped know knew known leave left let look looked make made pray prayed
  say said see saw seen send sent speak spoke spoken stay stayed take took taken tell told
  think thought wait waited want wanted`;

const COMMON_NOUNS_AND_ADJECTIVES = `
  man woman child children people day night time year house home way good little old young`;

/** Lower-case modern English. An archaic form, such as "thee" or "hath", marks a quotation. */
export const COMMON_WORDS: ReadonlySet<string> = new Set(
  `${FUNCTION_WORDS} ${COMMON_VERBS} ${COMMON_NOUNS_AND_ADJECTIVES}`.trim().split(/\s+/),
);

export const PRAYER_ENDINGS: readonly string[] = [
  'In the name of Jesus Christ. Amen.',
  'In the name of our Lord Jesus Christ. Amen.',
  'In the name of the Lord Jesus Christ. Amen.',
  'In the name of the Father, and of the Son, and of the Holy Ghost. Amen.',
  'Through Jesus Christ our Lord. Amen.',
  'Through our Lord Jesus Christ. Amen.',
  'For ever and ever. Amen.',
];
