const message = 'Hermes does not implement this API, so it passes in tests and fails on a phone.'

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  crypto: ['randomUUID'],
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
}

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]'

/** Bans the APIs that Node and Chromium have but the phone's JavaScript engine lacks. */
exports.hermesRules = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message }],
}
