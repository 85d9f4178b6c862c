import { fireEvent, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { getCards } from '@/store/state/cardStore'
import { CARD_ID, changeText, renderCard } from '@test/cardActions'
import { pressButton, user } from '@test/renderApp'

describe('hashtags', () => {
  it('converts typed words to chips on return', async () => {
    await renderCard({ hashtags: [] })

    await user.type(screen.getByLabelText('Add hashtags'), 'bob, cut', { submitEditing: true })

    expect(screen.getAllByRole('button', { name: /^Remove #(bob|cut)$/ })).toHaveLength(2)
  })

  it('saves a hashtag that is still being typed, without its earlier prefixes', async () => {
    await renderCard({ hashtags: ['#hair'] })

    await user.type(screen.getByLabelText('Add hashtags'), 'bob', { skipBlur: true })

    expect(getCards().get(CARD_ID)?.hashtags).toEqual(['#hair', '#bob'])
  })

  it('does not modify the card when the empty input loses focus', async () => {
    await renderCard()
    const card = getCards().get(CARD_ID)

    fireEvent(screen.getByLabelText('Add hashtags'), 'blur')

    expect(getCards().get(CARD_ID)).toBe(card)
  })

  it('dismisses the keyboard on return in the empty input', async () => {
    await renderCard()
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear()

    fireEvent(screen.getByLabelText('Add hashtags'), 'submitEditing')

    expect(dismiss).toHaveBeenCalled()
  })

  it('removes a hashtag', async () => {
    await renderCard({ hashtags: ['#hair', '#bob'] })

    await pressButton(/^Edit hashtags/)
    await pressButton('Remove #hair')

    expect(getCards().get(CARD_ID)?.hashtags).toEqual(['#bob'])
  })

  it('restores a removed hashtag on Undo while another is being typed', async () => {
    await renderCard({ hashtags: ['#hair', '#bob'] })
    await changeText('Add hashtags', 'cu')
    await pressButton(/^Edit hashtags/)
    await pressButton('Remove #hair')

    await pressButton('Undo')
    await changeText('Add hashtags', 'cut')

    expect(getCards().get(CARD_ID)?.hashtags).toEqual(['#hair', '#bob', '#cut'])
  })

  it('leaves the hashtags past the 30th in the input with a message', async () => {
    await renderCard({ hashtags: Array.from({ length: 29 }, (_, index) => `#tag${index}`) })

    await user.paste(screen.getByLabelText('Add hashtags'), 'last extra')

    expect(screen.getByLabelText('Add hashtags')).toHaveDisplayValue('#extra')
    expect(screen.getByRole('alert', { name: /1 hashtag not added/ })).toBeOnTheScreen()
  })
})
