/**
 * Characters a minute, with spaces and punctuation, at which the app's speaking-time estimate shows
 * the requested duration. The app's speechDuration.languages.test.ts holds the two within 10%.
 */
const DEFAULT_CHARACTERS_PER_MINUTE = 730
const CHARACTERS_PER_MINUTE_BY_LANGUAGE = {
  Chinese: 275,
  Japanese: 320,
  Korean: 345,
  'Arabic, Hebrew, Persian or Urdu': 575,
  Thai: 660,
  Tamil: 830,
}

/** Lists every rate, because `outputLanguage` is free text, such as "Simplified Chinese". */
export function describeSpokenLength(durationSec: number): string {
  const countCharacters = (charactersPerMinute: number): number =>
    Math.round((charactersPerMinute * durationSec) / 60)
  const exceptions = Object.entries(CHARACTERS_PER_MINUTE_BY_LANGUAGE)
    .map(([language, rate]) => `${countCharacters(rate)} in ${language}`)
    .join('; ')
  return `about ${countCharacters(DEFAULT_CHARACTERS_PER_MINUTE)} characters (${exceptions}), counting spaces but not directions`
}
