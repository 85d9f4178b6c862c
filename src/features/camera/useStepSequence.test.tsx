import { fireEvent, screen } from '@testing-library/react-native'

import {
  CAMERA_CARD,
  createCameraServices,
  listClips,
  recordClip,
  renderCamera,
  startRecording,
} from '@test/cameraActions'
import { buildClip, buildScript, buildSteps } from '@test/factories'
import type { FakeServices } from '@test/fakes/services'
import { advanceTime, pressButton } from '@test/renderApp'
import { runScriptAction } from '@test/teleprompterActions'

const STEP_TEXTS = ['Wide', 'Hands', 'Logo']

/** Each of its five sentences takes four seconds. */
const card = { ...CAMERA_CARD, script: buildScript(5), steps: buildSteps(STEP_TEXTS) }

let services: FakeServices

beforeEach(() => {
  services = createCameraServices()
})

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

async function skipSentences(count: number) {
  for (let index = 0; index < count; index += 1) {
    fireEvent(screen.getByRole('region', { name: 'Script' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'nextSentence' },
    })
  }
  await advanceTime(100)
}

/** Starts a recording and returns the index of the sentence at which it begins. */
async function getNextStartIndex() {
  await startRecording()
  return listClips().at(-1)?.startBlockIndex
}

describe('the script', () => {
  beforeEach(() => renderCamera(services, { cards: [card] }))

  it.each([2, 5])('starts at the hook after a read-through of %d sentences', async (count) => {
    await skipSentences(count)

    expect(await getNextStartIndex()).toBe(0)
  })

  it('resumes at the sentence where the kept take ended', async () => {
    await recordClip(9000)

    await pressButton('Keep, next step')

    expect(await getNextStartIndex()).toBe(2)
  })

  it.each(['Retake', 'Discard'])('returns to where the take began on %s', async (label) => {
    await recordClip(5000)
    await pressButton('Keep, next step')
    await recordClip(9000)

    await pressButton(label)

    expect(await getNextStartIndex()).toBe(1)
  })

  it('returns to the hook on Rewind', async () => {
    await recordClip(9000)
    await pressButton('Keep, next step')

    await pressButton('Rewind script')

    expect(await getNextStartIndex()).toBe(0)
  })

  it('returns to the hook on Rewind while it is paused during a take', async () => {
    await startRecording(9000)
    await runScriptAction('activate')

    await pressButton('Rewind script')
    await pressButton('Stop recording')
    await pressButton('Keep, next step')

    expect(await getNextStartIndex()).toBe(0)
  })
})

describe('a partly filmed card', () => {
  it('resumes the script where its last step ended', async () => {
    const steps = buildSteps(STEP_TEXTS, 1)
    const clip = buildClip(card.id, { stepId: steps[0]?.id, endBlockIndex: 3 })

    await renderCamera(services, { cards: [{ ...card, steps }], clips: [clip] })

    expect(await getNextStartIndex()).toBe(3)
  })
})

describe('a card whose steps are all ticked', () => {
  const steps = buildSteps(STEP_TEXTS, 3)
  const starredClip = buildClip(card.id, { stepId: steps[1]?.id, isStarred: true })

  beforeEach(() => renderCamera(services, { cards: [{ ...card, steps }], clips: [starredClip] }))

  it('is filmed again step by step', async () => {
    await recordClip()

    await pressButton('Keep, next step')

    expect(screen.getByText('Step 2 of 3 · Hands')).toBeOnTheScreen()
  })

  it('moves the star to the new take of a chosen step', async () => {
    await pressButton('Steps')
    await pressButton('Hands, 1 take')
    await recordClip()

    await pressButton('Keep, finish')

    expect(listClips()).toMatchObject([
      { isStarred: false },
      { stepId: starredClip.stepId, isStarred: true },
    ])
  })
})
