import { parseNumberWord } from './numberWords'

const DEFAULT_DIRECTION_SEC = 0.5
const MAX_PAUSE_SEC = 60

/** Without one of these stems, the seconds describe a shot, as in "[B-roll, 5 s]". */
const PAUSE_WORD_PATTERN =
  /pau[sz]|\bwait\b|\bhold\b|silen|tauko|szünet|jeda|bekle|dừng|пауз|παύσ|وقف|مکث|הפסק|रुक|หยุด|[停待間]|ポーズ|멈|정지/
/** A number before a word for seconds. */
const SECONDS_PATTERN =
  /(\d{1,4}(?:[.,]\d+)?)[ -]?(?:s\b|se[ckg](?:s?\b|[ou]+n)|saniye|mp|detik|giây|с|δ|ث|שנ|से|วิ|秒|초)/
/** One word and a number, as in "[Pause 3]" but not in "[Hold up shade 45]". */
const BARE_NUMBER_PATTERN = /^\[[^\s\d]+ ?(\d{1,4}(?:[.,]\d+)?)\]$/

/** Returns the stated time of a pause such as "[Pause 3 s]", and half a second otherwise. */
export function getDirectionDurationSec(direction: string): number {
  const text = direction.normalize('NFKC').toLowerCase()
  if (!PAUSE_WORD_PATTERN.test(text)) return DEFAULT_DIRECTION_SEC

  const textWithDigits = text.replace(/[a-z]+/g, (word) => String(parseNumberWord(word) ?? word))
  const match = SECONDS_PATTERN.exec(textWithDigits) ?? BARE_NUMBER_PATTERN.exec(textWithDigits)
  const statedSec = Number(match?.[1]?.replace(',', '.'))
  return statedSec > 0 ? Math.min(statedSec, MAX_PAUSE_SEC) : DEFAULT_DIRECTION_SEC
}
