import { Lexer, type MarkedToken, type Token } from 'marked'

import { removeListMarker } from '@/domain/pastedText'

import { BOLD_HEADING_DEPTH } from './entry'

interface PlainLine {
  /** Contains a line break for each `<br>`. */
  text: string
  headingDepth: number
}

const SYNTAX_CHARACTER_PATTERN = /[*_`>[<\\&~]|^#/g
/** The lexer's time and recursion depth grow with the number of syntax characters in a line. */
const MAX_SYNTAX_CHARACTER_COUNT = 100

const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
}

/**
 * Removes the Markdown of one line, except its list marker. Lines are read separately because
 * Markdown's block rules misread plain text: a line above "---" would become a heading.
 */
export function removeMarkdown(line: string): PlainLine {
  const trimmedLine = line.trim()
  const content = removeListMarker(trimmedLine)
  const syntaxCount = content.match(SYNTAX_CHARACTER_PATTERN)?.length ?? 0
  if (syntaxCount === 0 || syntaxCount > MAX_SYNTAX_CHARACTER_COUNT) {
    return { text: trimmedLine, headingDepth: 0 }
  }

  const listMarker = trimmedLine.slice(0, trimmedLine.length - content.length)
  const tokens = Lexer.lex(content)
  return { text: (listMarker + getText(tokens)).trim(), headingDepth: getHeadingDepth(tokens) }
}

function getHeadingDepth(tokens: Token[]): number {
  const [block] = tokens as MarkedToken[]
  if (block?.type === 'heading') return block.depth
  if (block?.type !== 'paragraph') return 0
  const wordTokens = block.tokens.filter((token) => /\p{L}/u.test(token.raw))
  return wordTokens.length === 1 && wordTokens[0]?.type === 'strong' ? BOLD_HEADING_DEPTH : 0
}

function getText(tokens: Token[]): string {
  // `Token` also covers the tokens of extensions, and none is installed.
  return (tokens as MarkedToken[]).map(getTokenText).join('')
}

function getTokenText(token: MarkedToken): string {
  switch (token.type) {
    case 'heading':
    case 'paragraph':
    case 'blockquote':
    case 'strong':
    case 'em':
      return getText(token.tokens)
    case 'list':
      return getText(Lexer.lexInline(token.raw))
    case 'link':
      return token.autolink || token.text.startsWith('#')
        ? token.text
        : `${getText(token.tokens)} (${[token.href, token.title].filter(Boolean).join(' ')})`
    case 'escape':
    case 'codespan':
      return token.text
    case 'code':
      return token.raw.replace(/^```(?:markdown|md|text|plaintext)?/, '')
    case 'html':
      return token.raw.replace(/<br ?\/?>/gi, '\n')
    default:
      return token.raw.replace(/&#?\w+;/g, (entity) => ENTITIES[entity] ?? entity)
  }
}
