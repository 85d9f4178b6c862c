import { describe, expect, it } from 'vitest'
import { parseModelOutput } from '../src/generation/model-output.js'
import { buildCard, buildCards, buildModelOutput } from './helpers/factories.js'

function parseCard(overrides) {
  return parseModelOutput(buildModelOutput({ cards: [buildCard(overrides)] })).cards[0]
}

function buildHashtags(hashtagCount) {
  return Array.from({ length: hashtagCount }, (_, index) => `#tag${index}`)
}

describe('parseModelOutput', () => {
  it.for(['```json', '```JSON', '```'])('removes a code fence that opens with %s', (opening) => {
    const output = parseModelOutput(`\n${opening}\n${buildModelOutput()}\n\`\`\`\n`)

    expect(output.cards).toEqual([buildCard()])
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
    expect(() => parseCard({ [field]: value })).toThrow(`cards.0.${field}:`)
  })

  it('rejects 4 cards', () => {
    expect(() => parseModelOutput(buildModelOutput({ cards: buildCards(4) }))).toThrow('cards:')
  })

  it('rejects a reply that is too long to send back as history', () => {
    expect(() => parseModelOutput(buildModelOutput({ reply: 'x'.repeat(4001) }))).toThrow('reply:')
  })

  it('rejects prose around the JSON', () => {
    expect(() => parseModelOutput(`Sure! ${buildModelOutput()}`)).toThrow('not JSON')
  })
})
