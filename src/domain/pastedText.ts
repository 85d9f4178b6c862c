// Word writes a manual line break as U+000B and a page break as U+000C.
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g
// The bullets of Word's Symbol and Wingdings fonts are private-use characters.
const SYMBOL_BULLET_PATTERN = /[\uF020-\uF0FF]/g
// Control characters, the byte order mark, and U+FFFC, which stands for an attachment.
const UNPRINTABLE_PATTERN = /(?![\n\t])[\p{Cc}\uFEFF\uFFFC]/gu

const LIST_MARKER_PATTERN =
  /^\s*(?:[•◦▪●○■‣・☐☑☒]\uFE0F?\s*|[-*+–·]\s+(?:\[[ xX]\]\s+)?|\d{1,2}(?:[.)]\s+|[、．）]\s*))/

/** Replaces or removes the characters of word processors that a phone draws as boxes. */
export function cleanPastedText(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(SYMBOL_BULLET_PATTERN, '•')
    .replace(UNPRINTABLE_PATTERN, '')
}

/** Removes a leading bullet, check box or item number. */
export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '')
}

/** Returns the lines of `text` that are not blank, trimmed and without their list markers. */
export function splitListItems(text: string): string[] {
  return text
    .split('\n')
    .map((line) => removeListMarker(line).trim())
    .filter((line) => line !== '')
}
