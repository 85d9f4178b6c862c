import { parsePastedText } from './parsePastedText'

function parseCard(...lines: string[]) {
  const cards = parsePastedText(lines.join('\n'))
  expect(cards).toHaveLength(1)
  return cards[0]
}

describe('prose', () => {
  it.each([
    'Step 1: rinse.\nStep 2: dry.\n\nTip: use a *cotton* T-shirt.',
    'Problem: hot water.\nIt lifts the cuticle.',
    'Note: we close early.\nTime: 4 pm.',
    'New hours.\nOpen: 9 am\nClose: 5 pm',
    'Rinse cool.\n[Show the faded ends]\nThen  pat dry.',
    'Here is my script for a good morning.\n\nLet me know if you want another version.',
    'Three things:\n- water\n- heat\n---\n\tand\tsun',
  ])('keeps %j unchanged as the script', (script) => {
    expect(parseCard(script)).toEqual({
      title: '',
      hook: '',
      steps: [],
      script,
      caption: '',
      hashtags: [],
      notes: '',
    })
  })
})

describe('notes', () => {
  it('keeps music and on-screen text with their labels', () => {
    const card = parseCard('Hook: Stop.', '**Music:** piano', '[On-screen text: 3 tips]')

    expect(card?.notes).toBe('Music: piano\nOn-screen text: 3 tips')
  })

  it('keeps the first and last remark of an assistant', () => {
    const card = parseCard(
      'Here is your script:',
      'Hook: Stop.',
      'Body: Rinse.',
      '',
      'Want me to shorten it?',
    )

    expect(card?.notes).toBe('Here is your script:\nWant me to shorten it?')
  })

  it('keeps a second hook of the same video', () => {
    const card = parseCard('Hook 1: Stop.', 'Hook 2: Wait.', 'Body: Rinse.')

    expect(card).toMatchObject({ hook: 'Stop.', notes: 'Hook 2: Wait.' })
  })

  it('keeps a table cell past the last column', () => {
    const card = parseCard('| Visual | Voiceover |', '|-|-|', '| A tap | Stop. | by the window |')

    expect(card?.notes).toBe('by the window')
  })
})

describe('script', () => {
  it('keeps the manner of speech as a direction', () => {
    expect(parseCard('Hook: Stop.', 'VO (softer): Rinse.')?.script).toBe('[softer]\nRinse.')
  })

  it('removes the duration of a section', () => {
    expect(parseCard('Hook: Stop.', 'Body (about 15 seconds): Rinse.')?.script).toBe('Rinse.')
  })

  it('makes the hook of a question above the first section', () => {
    const card = parseCard('Wobbly table?', 'Problem: One leg is short.', 'Solution: Cork.')

    expect(card?.hook).toBe('Wobbly table?')
  })

  it('keeps a pause as a direction, not as a step', () => {
    const card = parseCard('Hook: Stop.', '[Pause for 2 seconds]', 'Body: Rinse.')

    expect(card).toMatchObject({ steps: [], script: '[Pause for 2 seconds]\n\nRinse.' })
  })

  it('keeps the name of a timed heading as a direction', () => {
    const card = parseCard('Hook: Stop.', '## 0:03-0:10 – The result', 'It shines.')

    expect(card?.script).toBe('[The result]\n\nIt shines.')
  })

  it('keeps a duration that starts a sentence', () => {
    expect(parseCard('Hook: Stop.', '10-15 seconds is enough.')?.script).toBe(
      '10-15 seconds is enough.',
    )
  })
})

describe('caption', () => {
  it('keeps a hashtag that ends its sentence', () => {
    expect(parseCard('Caption: Tag us with #luna')?.caption).toBe('Tag us with #luna')
  })

  it('keeps the address of a Markdown link', () => {
    const card = parseCard('Caption: [Book](https://salon.example/#book) &amp; relax')

    expect(card?.caption).toBe('Book (https://salon.example/#book) & relax')
  })
})
