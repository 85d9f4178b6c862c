import { describe, expect, it } from 'vitest'
import { parseCardOutput, parseIdeasOutput } from '../src/generation/model-output.js'
import { buildCard, buildIdeas, buildModelOutput } from './helpers/factories.js'

function parseCard(overrides) {
  return parseCardOutput(buildModelOutput({ card: buildCard(overrides) })).card
}

function buildHashtags(hashtagCount) {
  return Array.from({ length: hashtagCount }, (_, index) => `#tag${index}`)
}

describe('parseCardOutput', () => {
  it.for(['```json', '```JSON', '```'])('removes a code fence that opens with %s', (opening) => {
    const output = parseCardOutput(`\n${opening}\n${buildModelOutput()}\n\`\`\`\n`)

    expect(output.card).toEqual(buildCard())
  })

  it.for([
    ['adds a missing #', ['curls'], ['#curls']],
    ['removes spaces from a hashtag', ['# curly hair'], ['#curlyhair']],
    ['splits hashtags that share a string', ['#curls #salon'], ['#curls', '#salon']],
    ['splits hashtags at commas', ['#curls, salon'], ['#curls', '#salon']],
    ['converts a full-width #', ['＃美容室'], ['#美容室']],
    ['removes empty and repeated hashtags', ['#', '#curls', 'curls'], ['#curls']],
  ])('%s', ([, hashtags, expected]) => {
    expect(parseCard({ hashtags }).hashtags).toEqual(expected)
  })

  it('removes unknown fields', () => {
    expect(parseCard({ music: 'Upbeat' })).toEqual(buildCard())
  })

  it('accepts a card at every upper limit', () => {
    const fields = {
      hook: '😀'.repeat(150),
      steps: Array(12).fill('Step'),
      script: 'x'.repeat(2000),
      caption: 'x'.repeat(2200),
      hashtags: buildHashtags(30),
    }

    expect(parseCard(fields)).toEqual(buildCard(fields))
  })

  it.for([
    ['a blank hook', 'hook', ' '],
    ['a hook of 151 characters', 'hook', 'x'.repeat(151)],
    ['no steps', 'steps', []],
    ['13 steps', 'steps', Array(13).fill('Step')],
    ['a script of 2,001 characters', 'script', 'x'.repeat(2001)],
    ['a missing script', 'script', undefined],
    ['a caption of 2,201 characters', 'caption', 'x'.repeat(2201)],
    ['31 hashtags', 'hashtags', buildHashtags(31)],
  ])('rejects %s', ([, field, value]) => {
    expect(() => parseCard({ [field]: value })).toThrow(`card.${field}:`)
  })

  it.for([
    ['is too long', ['x'.repeat(151), 'Valid']],
    ['is blank', [' ', 'Valid']],
    ['is not a string', [{ text: 'Hook' }, 'Valid']],
    ['repeats the hook', [buildCard().hook, 'Valid']],
    ['repeats another', ['Valid', 'valid!']],
  ])('drops a spare hook that %s', ([, spareHooks]) => {
    expect(parseCard({ spareHooks }).spareHooks).toEqual(['Valid'])
  })

  it('keeps the first two spare hooks', () => {
    expect(parseCard({ spareHooks: ['A', 'B', 'C'] }).spareHooks).toEqual(['A', 'B'])
  })

  it('accepts a card without spare hooks', () => {
    expect(parseCard({ spareHooks: undefined }).spareHooks).toEqual([])
  })

  it('drops a reply that is too long to send back as history', () => {
    const output = parseCardOutput(buildModelOutput({ reply: 'x'.repeat(4001) }))

    expect(output).toEqual({ card: buildCard() })
  })

  it('rejects prose around the JSON', () => {
    expect(() => parseCardOutput(`Sure! ${buildModelOutput()}`)).toThrow('Must be JSON')
  })
})

describe('parseIdeasOutput', () => {
  const parseIdeas = (ideas) => parseIdeasOutput(JSON.stringify({ reply: 'Ideas', ideas })).ideas

  it.for([
    ['has no title', { format: 'Myth' }],
    ['has a title of 121 characters', { title: 'x'.repeat(121), format: 'Myth' }],
    ['repeats a title', { title: 'IDEA 1', format: 'Myth' }],
  ])('drops an idea that %s', ([, idea]) => {
    expect(parseIdeas([...buildIdeas(1), idea])).toEqual(buildIdeas(1))
  })

  it('puts a title on one line', () => {
    expect(parseIdeas([{ title: 'Idea\n1', format: 'Quick tip' }])).toEqual(buildIdeas(1))
  })

  it('accepts an idea without a format', () => {
    expect(parseIdeas([{ title: 'Idea' }])).toEqual([{ title: 'Idea', format: '' }])
  })

  it('rejects a list without a valid idea', () => {
    expect(() => parseIdeas([{}])).toThrow('ideas:')
  })
})
