import { PDF_PAGE } from '@/domain/export/pdfPage'
import { coverColors, lightColors } from '@/theme/colors'

const { text, textSecondary, divider, inputBorder, onFill, status } = lightColors

const STATUS_RULES = Object.entries(status).map(
  ([name, colors]) =>
    `.status.${name} { color: ${colors.text}; background: ${colors.background}; }`,
)

/**
 * Uses system fonts, because iOS cannot load local assets while printing, and block layout,
 * because WebKit does not paginate flex or grid containers reliably. Each heading stands beside
 * the first line of its section, so a page cannot end on a heading.
 */
export const STYLE_SHEET = `
  @page {
    size: A4;
    margin: ${PDF_PAGE.margin}pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${textSecondary};
    }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 11pt/1.5 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    color: ${text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  p, li { white-space: pre-wrap; orphans: 3; widows: 3; }
  article + article { break-before: page; }
  /* The only card of a content plan shares the page with its table. */
  article:nth-child(2):last-child { break-before: auto; margin-top: 24pt; }

  header { padding-bottom: 18pt; }
  .brand { font-weight: 700; color: var(--accent); }
  h1 { margin: 4pt 0 6pt; font-size: 26pt; line-height: 1.15; letter-spacing: -0.02em; }
  .detail { display: inline-block; margin-right: 18pt; font-size: 10pt; color: ${textSecondary}; }
  .detail b { font-weight: 600; color: ${text}; }

  section { padding: 15pt 0 15pt 84pt; }
  section + section { border-top: 0.75pt solid ${divider}; }
  h2 { font-size: 8.5pt; line-height: 16.5pt; letter-spacing: 0.08em; text-transform: uppercase; }
  section h2 { float: left; margin-left: -84pt; color: ${textSecondary}; }
  section p + p, li + li { margin-top: 7pt; break-inside: avoid; }

  .hook {
    margin-bottom: 8pt;
    padding: 16pt 22pt 22pt;
    border-radius: 14pt;
    color: ${onFill};
    background: linear-gradient(155deg, var(--accent), var(--dark-accent));
    -webkit-box-decoration-break: clone;
    box-decoration-break: clone;
  }
  .hook p { font-size: 20pt; font-weight: 700; line-height: 1.25; letter-spacing: -0.01em; }
  h1.long, .hook p.long { font-size: 13pt; line-height: 1.4; letter-spacing: 0; }

  li { position: relative; padding-inline-start: 21pt; list-style: none; }
  li::before {
    content: '';
    position: absolute;
    top: 2pt;
    inset-inline-start: 0;
    width: 10pt;
    height: 10pt;
    border: 1pt solid ${inputBorder};
    border-radius: 3pt;
  }
  li.done::before {
    content: '✓';
    border-color: var(--accent);
    font: 700 9pt/10pt sans-serif;
    text-align: center;
    color: ${onFill};
    background: var(--accent);
  }

  .script-line { margin-right: 44pt; }
  .direction-line { break-after: avoid; }
  .start-time { float: right; margin-right: -44pt; font-size: 8.5pt; line-height: 16.5pt; color: ${textSecondary}; }
  .direction { font-size: 10pt; font-weight: 600; color: var(--accent); }
  mark { border-radius: 3pt; color: ${lightColors.accent}; background: ${lightColors.accentBackground}; }
  .hook mark { color: inherit; background: ${coverColors.control}; }
  .paragraphs { unicode-bidi: plaintext; }
  .hashtags { font-weight: 600; word-spacing: 4pt; color: var(--accent); }

  table { width: 100%; border-collapse: collapse; font-size: 9pt; color: ${textSecondary}; }
  tr { break-inside: avoid; border-bottom: 0.75pt solid ${divider}; }
  th, td { padding: 7pt 12pt 7pt 0; text-align: left; vertical-align: baseline; white-space: nowrap; }
  th:last-child, td:last-child { padding-right: 0; }
  th { font-size: 8.5pt; letter-spacing: 0.08em; text-transform: uppercase; }
  td.title { width: 100%; line-height: 1.3; }
  td b { font-size: 10pt; font-weight: 600; color: ${text}; }
  .status { padding: 2.5pt 7pt; border-radius: 9pt; font-size: 8.5pt; font-weight: 600; }
  ${STATUS_RULES.join('\n')}
`
