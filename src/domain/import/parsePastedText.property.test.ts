import fc from 'fast-check'

import { parsePastedText } from './parsePastedText'

const OPTIONS = { seed: 20270109, numRuns: 3000 }

/** Each § becomes a content word that occurs once in the text. */
const LINE_STARTS = ['', '', '', '- ', '1. ', '## ', '# ', '> ', '🎥 ', '🗣️ ', '\t', '\uF0B7\t']
const LABELS = [
  ...['', '', '', '§: ', '**§:** ', '§ (0-3s): ', '[0:00-0:04] ', '0-3s: ', '[VISUAL] ', 'ANNA: '],
  ...[
    'Title: ',
    'Script 1: ',
    'Script: ',
    'Video: ',
    'Day 2: ',
    'Hook: ',
    '**Hook (§):** ',
    'Body - ',
  ],
  ...['CTA: ', 'Voiceover (§): ', 'Scene 1: ', 'Visual (§): ', 'Shot list: ', 'Audio: ', 'Text: '],
  ...['Music: ', 'Notes: ', 'Time: ', 'Description: ', 'Caption: ', 'Hashtags: ', 'Hook / §: '],
]
const VALUES = [
  ...[
    '',
    '',
    '§',
    '§ § §.',
    '"§ §"',
    '“§',
    '§”',
    '**§**',
    '[§ § §]',
    '(§)',
    '(§) "§" [§]',
    '#§ #§',
  ],
  ...['§ #§ #§', '§, §', '§. Voiceover: "§"', '[§](https://§.example)', '§<br>§', '[§]: §', '`§`'],
  '[Visual: §] §',
]
const COLUMNS = [
  '#',
  'Time',
  'Scene',
  'Title',
  'Hook',
  'Visual',
  'Script',
  'Audio',
  'Caption',
  'Hashtags',
  'Owner',
]

const valueArbitrary = fc.constantFrom(...VALUES)
const lineArbitrary = fc
  .tuple(fc.constantFrom(...LINE_STARTS), fc.constantFrom(...LABELS), valueArbitrary)
  .map((parts) => parts.join(''))
const tableArbitrary = fc
  .tuple(
    fc.shuffledSubarray(COLUMNS, { minLength: 2, maxLength: 5 }),
    fc.array(fc.array(valueArbitrary, { minLength: 2, maxLength: 6 }), {
      minLength: 1,
      maxLength: 3,
    }),
    fc.boolean(),
  )
  .map(([header, rows, isMarkdown]) =>
    isMarkdown
      ? [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`)
      : [header, ...rows].map((cells) => cells.join('\t')),
  )
  .map((lines) => lines.join('\n'))
const documentArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: lineArbitrary, weight: 8 },
      { arbitrary: fc.constantFrom('', '---'), weight: 3 },
      tableArbitrary,
    ),
    { maxLength: 20 },
  )
  .map((lines) => lines.join('\n').replace(/§/g, (_placeholder, offset) => `w${offset}x`))

it('loses no content word', () => {
  fc.assert(
    fc.property(documentArbitrary, (text) => {
      const output = JSON.stringify(parsePastedText(text))

      const lostWords = text.match(/w\d+x/g)?.filter((word) => !output.includes(word)) ?? []

      expect(lostWords).toEqual([])
    }),
    OPTIONS,
  )
})

it('returns a card for any text that has a letter', () => {
  const syntaxArbitrary = fc.constantFrom(...'\n\t|*_#>[]()"“”:-`\\', ...LABELS)
  const textArbitrary = fc.array(fc.oneof(syntaxArbitrary, fc.string({ unit: 'binary' })), {
    size: 'medium',
  })

  fc.assert(
    fc.property(textArbitrary, (parts) => {
      expect(parsePastedText(`${parts.join('')}a`)).not.toHaveLength(0)
    }),
    OPTIONS,
  )
})

it.each(['>', '*a ', '[', '- ', 'Hook: '])('reads a line of %j repeated 15,000 times', (unit) => {
  expect(parsePastedText(`Hook: Stop.\n${unit.repeat(15_000)}`)).toHaveLength(1)
})
