import { importPastedText } from './importPastedText'

function repeatNumbered(count: number, format: (number: number) => string) {
  return Array.from({ length: count }, (_, index) => format(index + 1)).join('\n')
}

function buildScripts(count: number) {
  return repeatNumbered(count, (number) => `Script ${number}: Tip\nHook: Stop.`)
}

function buildExport(spareHookLines: string) {
  return `Tip\nBrand: Luna\nSpeaking time: 0:01\n\nHOOK\nStop.\n\nOTHER HOOKS\n${spareHookLines}`
}

it.each(
  [
    [' \n', 'Paste or type a script first.'],
    ['a'.repeat(100_001), 'This text is too long. Paste up to 100,000 characters at a time.'],
    [buildScripts(51), 'This text has 51 videos. Paste up to 50 at a time.'],
    ['a'.repeat(20_001), 'This video has 20,001 characters in its script. The limit is 20,000.'],
    [
      `${buildScripts(2)}\n${'Visual: a tap\n'.repeat(51)}`,
      'Video 2 has 51 steps. The limit is 50.',
    ],
    [
      `Hook: Stop.\nVisual: ${'a'.repeat(2001)}`,
      'This video has 2,001 characters in one step. The limit is 2,000.',
    ],
    [
      `Hook: Stop.\n${repeatNumbered(31, (number) => `#tag${number}`)}`,
      'This video has 31 hashtags. The limit is 30.',
    ],
    [
      `Hook: Stop.\n#${'a'.repeat(100)}`,
      'This video has 101 characters in one hashtag. The limit is 100.',
    ],
    [
      buildExport(repeatNumbered(11, (number) => `• Hook ${number}`)),
      'This video has 11 other hooks. The limit is 10.',
    ],
    [
      buildExport(`• ${'a'.repeat(20_001)}`),
      'This video has 20,001 characters in one of its other hooks. The limit is 20,000.',
    ],
  ].map(([text = '', error]) => ({ text, error })),
)('returns the error "$error"', ({ text, error }) => {
  expect(importPastedText(text)).toEqual({ error })
})

it('accepts exactly 50 videos', () => {
  expect(importPastedText(buildScripts(50))).toHaveProperty('cards.length', 50)
})
