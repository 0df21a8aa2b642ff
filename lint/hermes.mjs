const message = 'Hermes does not implement this API.';

const MISSING_STATIC_MEMBERS = [
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
  ['Array', 'fromAsync'],
  ['Iterator', 'from'],
  ['Intl', 'Segmenter'],
  ['Intl', 'RelativeTimeFormat'],
  ['Intl', 'PluralRules'],
  ['Intl', 'ListFormat'],
];
const MISSING_METHODS = ['toSorted', 'formatRange', 'formatRangeToParts'];

const ITERATOR_FACTORIES = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPERS =
  '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

/** Bans APIs that exist in Node and Chromium, where the tests run, but not on a phone. */
export const hermesConfig = {
  files: ['{domain,mobile}/src/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...MISSING_STATIC_MEMBERS.map(([object, property]) => ({ object, property, message })),
      ...MISSING_METHODS.map((property) => ({ property, message })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=${ITERATOR_FACTORIES}][object.callee.object.name!='Object']`,
        message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
      },
    ],
    'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'document', 'localStorage', 'window'],
  },
};
