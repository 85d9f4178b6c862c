import { act, fireEvent, screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { buildScript } from '@test/factories'
import { advanceTime, pressButton } from '@test/renderApp'
import {
  TELEPROMPTER_CARD as card,
  renderTeleprompter,
  runScriptAction,
} from '@test/teleprompterActions'

async function editScript(script: string) {
  await pressButton('Edit script')
  fireEvent.changeText(screen.getByDisplayValue(card.script), script)
}

describe('editing the script while paused', () => {
  it.each(['Done', 'Close'])('saves on %s', async (buttonName) => {
    await renderTeleprompter()
    await editScript('Rinse cold.')

    await pressButton(buttonName)

    expect(getCards().get(card.id)?.script).toBe('Rinse cold.')
  })

  it('saves when the app goes to the background', async () => {
    const { lifecycle } = await renderTeleprompter()
    await editScript('Rinse cold.')

    await act(async () => lifecycle.setActive(false))

    expect(getCards().get(card.id)?.script).toBe('Rinse cold.')
  })

  it('puts the caret after the current sentence', async () => {
    await renderTeleprompter()
    const offset = buildScript(1).length

    await pressButton('Edit script')

    expect(screen.getByDisplayValue(card.script)).toHaveProp('selection', {
      start: offset,
      end: offset,
    })
  })

  it('continues from the same sentence after an insertion above it', async () => {
    await renderTeleprompter()
    await runScriptAction('nextSentence')
    await editScript(`Hello there. Listen. ${card.script}`)

    await pressButton('Done')
    await advanceTime(50)

    expect(screen.getByText('0:04 left')).toBeOnTheScreen()
  })
})
