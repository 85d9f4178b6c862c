const message = 'Hermes does not implement this API, so it passes in tests and fails on a phone.'

const MISSING_GLOBALS = ['crypto', 'FinalizationRegistry', 'Iterator']

const MISSING_METHODS = ['formatRange', 'formatToParts', 'throwIfAborted', 'toBase64', 'toSorted']

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64'],
}

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!=Object]'

/** Bans the APIs that Node and Chromium have but the phone's JavaScript engine lacks. */
exports.hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message }],
}
