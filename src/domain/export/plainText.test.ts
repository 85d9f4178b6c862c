import type { VideoCard } from '@/domain/cards/card'
import { britishFormatter } from '@test/dateFormatter'
import { buildCard, buildSteps } from '@test/factories'

import { buildPlainText } from './plainText'

const { formatAbsoluteDateTime } = britishFormatter

function buildText(overrides: Partial<VideoCard>) {
  return buildPlainText({
    card: buildCard(overrides),
    brandName: 'Studio Luna',
    formatAbsoluteDateTime,
  })
}

describe('buildPlainText', () => {
  it('lists every part of the card under its heading', () => {
    const text = buildText({
      title: 'Cool rinse',
      hook: 'Turn it down.',
      steps: buildSteps(['The tap', 'The ends'], 1),
      script: 'Rinse cool. [Smile]',
      caption: 'Try it.',
      hashtags: ['#hair', '#tips'],
    })

    expect(text.split('\n\n')).toEqual([
      'Cool rinse\nBrand: Studio Luna\nSpeaking time: 0:02',
      'HOOK\nTurn it down.',
      'STEPS\n☑ The tap\n☐ The ends',
      'SCRIPT\nRinse cool. [Smile]',
      'CAPTION\nTry it.',
      'HASHTAGS\n#hair #tips',
    ])
  })

  it('states the shoot date in full, in local time', () => {
    const text = buildText({ scheduledAt: '2027-01-10T15:30:00.000Z' })

    expect(text).toContain('Shoot on: Sunday 10 January 2027, 16:30')
  })

  it('omits the sections that are blank', () => {
    const text = buildText({
      title: '',
      hook: ' ',
      steps: buildSteps(['']),
      script: '',
      caption: '\n',
      hashtags: [],
    })

    expect(text).toBe('Untitled card\nBrand: Studio Luna')
  })
})
