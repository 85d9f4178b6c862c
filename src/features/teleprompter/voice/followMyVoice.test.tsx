import { act, screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { shootingColors } from '@/theme'
import { advanceTime, navigateTo, pressButton, pressRadio } from '@test/renderApp'
import { renderTeleprompter, runScriptAction, TELEPROMPTER_CARD } from '@test/teleprompterActions'

const FIRST_SENTENCE = 'Hot water lifts the cuticle and washes colour away.'
const SECOND_SENTENCE = 'Wait two days before using any shampoo at home.'
const THIRD_SENTENCE = 'Then finish every shower with a really cool rinse.'
/** Takes 12 s at the default speed, and 13 s at the pace of the fake speaker. */
const SCRIPT = `${FIRST_SENTENCE} ${SECOND_SENTENCE} ${THIRD_SENTENCE}`
const SPOKEN_STYLE = { color: shootingColors.spoken }

async function startListening() {
  const services = await renderTeleprompter({ script: SCRIPT }, { scrollMode: 'voice' })
  await pressButton('Play')
  return services
}

/** The speaker says `transcript` once, and is silent afterwards. */
async function readPartOfScript(script: string, transcript: string) {
  const { speechRecognition } = await renderTeleprompter({ script }, { scrollMode: 'voice' })
  const listen = jest.spyOn(speechRecognition, 'listen').mockReturnValue(jest.fn())
  await pressButton('Play')
  act(() => listen.mock.lastCall?.[0].onResult({ transcript, isFinal: true }))
}

/** React renders only when `act` ends, so a long wait is made in steps. */
async function advanceSeconds(secondCount: number) {
  for (let count = 0; count < secondCount; count += 1) await advanceTime(1000)
}

function expectFixedSpeed(message: RegExp) {
  expect(screen.getByRole('alert')).toHaveTextContent(message)
  expect(screen.getByRole('radio', { name: 'Fixed speed' })).toBeChecked()
}

describe('Follow my voice', () => {
  it('dims what was said', async () => {
    await startListening()

    await advanceSeconds(6)

    expect(screen.getByText(FIRST_SENTENCE)).toHaveStyle(SPOKEN_STYLE)
    expect(screen.getByText(THIRD_SENTENCE)).not.toHaveStyle(SPOKEN_STYLE)
  })

  it('waits while the speaker is silent', async () => {
    const { speechRecognition } = await startListening()
    speechRecognition.store.setState({ isSpeakerPaused: true })

    await advanceSeconds(5)

    expect(screen.getByText('Listening')).toBeOnTheScreen()
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 })
  })

  it('follows from the sentence that the user moves to', async () => {
    await startListening()

    await runScriptAction('nextSentence')

    expect(screen.getByText(FIRST_SENTENCE)).toHaveStyle(SPOKEN_STYLE)
  })

  it('stops listening on Pause', async () => {
    const { speechRecognition } = await startListening()

    await pressButton('Pause')

    expect(speechRecognition.getSpeaker()).toBeNull()
  })

  it('stops listening when the Camera opens', async () => {
    const { speechRecognition } = await startListening()

    await navigateTo('Camera', { cardId: TELEPROMPTER_CARD.id })

    expect(speechRecognition.getSpeaker()).toBeNull()
  })

  it('stores the measured time as Fit to time', async () => {
    await startListening()
    await advanceSeconds(19)

    await pressButton('Use this pace')

    expect(getCards().get(TELEPROMPTER_CARD.id)?.fitDurationSec).toBe(13)
  })

  it('keeps the spoken words dimmed after Pause and Play', async () => {
    await readPartOfScript(SCRIPT, `${FIRST_SENTENCE} Wait two days before using`)
    await advanceSeconds(1)

    await pressButton('Pause')
    await pressButton('Play')

    expect(screen.getByText('Wait two days before using')).toHaveStyle(SPOKEN_STYLE)
  })

  it('ends after a silence when the last word is not recognised', async () => {
    await readPartOfScript('Book your visit now.', 'book your visit')

    await advanceSeconds(5)

    expect(screen.getByRole('heading', { name: 'End of script' })).toBeOnTheScreen()
  })

  it('waits through a silence before a short last sentence', async () => {
    await readPartOfScript('Look at this shine. [Pause 5 s] Book now.', 'look at this shine')

    await advanceSeconds(5)

    expect(screen.getByText('Listening')).toBeOnTheScreen()
  })
})

describe('falling back to a fixed speed', () => {
  it('explains a denied microphone', async () => {
    const { permissions } = await renderTeleprompter()
    permissions.store.setState({ microphone: 'willDeny' })

    await pressRadio('Follow my voice')

    expectFixedSpeed(/Allow the microphone/)
  })

  it.each([
    ['unsupported', /without sending it to a server/],
    ['languageMissing', /can’t recognise English/],
    ['downloadable', /needs to download English/],
  ] as const)('explains the support level %s', async (support, expectedMessage) => {
    const { speechRecognition } = await renderTeleprompter()
    speechRecognition.store.setState({ support })

    await pressRadio('Follow my voice')

    expectFixedSpeed(expectedMessage)
  })

  it('returns to Follow my voice after the language is downloaded', async () => {
    const { speechRecognition } = await renderTeleprompter()
    speechRecognition.store.setState({ support: 'downloadable' })
    await pressRadio('Follow my voice')

    await pressButton('Download')
    await pressButton('Follow my voice')

    expect(screen.getByRole('radio', { name: 'Follow my voice' })).toBeChecked()
  })

  it('hides the controls again after the recogniser stops', async () => {
    const { speechRecognition } = await startListening()

    speechRecognition.store.setState({ endReason: 'stopped' })
    await advanceSeconds(7)

    expect(screen.getByTestId('playback-panel')).toHaveStyle({ pointerEvents: 'none' })
  })

  it('keeps scrolling when the recogniser stops', async () => {
    const { speechRecognition } = await startListening()

    speechRecognition.store.setState({ endReason: 'stopped' })
    await advanceSeconds(5)

    expectFixedSpeed(/stopped listening/)
    expect(screen.getByText('0:10 left')).toBeOnTheScreen()
  })
})
