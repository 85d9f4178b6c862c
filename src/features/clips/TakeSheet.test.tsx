import { screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { listClips, renderTakes } from '@test/cameraActions'
import { buildCard, buildClip, buildClipSequence } from '@test/factories'
import { advanceTime, navigateTo, pressButton, user } from '@test/renderApp'

const card = buildCard({ status: 'shot' })
const stepId = card.steps[1]?.id
const stepClips = buildClipSequence(card.id, [{ stepId }, { stepId, isStarred: true }])
const unsavedClip = buildClip(card.id, { state: 'kept' })

describe('the takes of a card', () => {
  it('are listed by step, with the starred one marked', async () => {
    await renderTakes(card, stepClips)

    expect(screen.getByRole('button', { name: 'Step 2 · Take 2, 0:32, Starred' })).toBeOnTheScreen()
  })

  it('are under the whole video when they have no step', async () => {
    await renderTakes(card, [buildClip(card.id)])

    expect(screen.getByRole('heading', { name: 'Whole video' })).toBeOnTheScreen()
  })

  it('give the card’s row in the Library a frame of the starred take', async () => {
    const { clipFiles } = await renderTakes(card, stepClips)
    const thumbnail = clipFiles
      .listFiles('thumbnails')
      .find(({ name }) => name === stepClips[1]?.id)

    await navigateTo('Tabs', { screen: 'Library' }, { pop: true })
    await advanceTime(1000)

    const frames = screen.getAllByTestId('frame-image', { includeHiddenElements: true })
    expect(frames[0]).toHaveProp('source', { uri: thumbnail?.uri })
  })
})

describe('TakeSheet', () => {
  it.each([
    ['saved', buildClip(card.id)],
    ['unsaved', unsavedClip],
  ])('plays a take that is %s', async (_description, clip) => {
    await renderTakes(card, [clip])

    await pressButton(/^Take 1/)

    expect(screen.getByRole('button', { name: 'Pause the take' })).toBeOnTheScreen()
  })

  it('says when a take was filmed once only Photos has it', async () => {
    const { clipFiles } = await renderTakes(card, [buildClip(card.id)])
    clipFiles.listFiles('cache').forEach(clipFiles.deleteFile)

    await pressButton(/^Take 1/)

    expect(screen.getByLabelText('Take 1')).toHaveTextContent(/is in Photos.*Yesterday, 16:30/)
  })

  it('moves the step’s star to the take', async () => {
    await renderTakes(card, stepClips)
    await pressButton(/^Step 2 · Take 1/)

    await user.press(screen.getByRole('switch', { name: 'Star' }))

    expect(listClips()).toMatchObject([{ isStarred: true }, { isStarred: false }])
  })

  it('shares a file named with the title, the step and the take', async () => {
    const { sharing } = await renderTakes(card, stepClips)
    await pressButton(/^Step 2 · Take 2/)

    await pressButton('Share')
    await advanceTime(0)

    expect(sharing.shareVideo).toHaveBeenCalledWith(
      expect.stringMatching(/\/Why your colour fades Step 2 Take 2\.mov$/),
    )
  })
})

describe('Remove from card', () => {
  async function requestRemoval(name: RegExp) {
    await pressButton(name)
    await pressButton('Remove from card')
  }

  it('removes a saved take at once', async () => {
    await renderTakes(card, stepClips)

    await requestRemoval(/^Step 2 · Take 1/)

    expect(listClips()).toMatchObject([{ id: stepClips[1]?.id }])
  })

  it('can be undone', async () => {
    await renderTakes(card, stepClips)
    await requestRemoval(/^Step 2 · Take 1/)

    await pressButton('Undo')

    expect(listClips()).toEqual(stepClips)
  })

  it('warns before it deletes an unsaved take', async () => {
    await renderTakes(card, [...stepClips, unsavedClip])

    await requestRemoval(/^Take 1/)

    expect(screen.getByText(/the video will be lost/)).toBeOnTheScreen()
  })

  it.each([
    ['scripted', 'Remove, set back to Scripted'],
    ['shot', 'Remove, keep as Shot'],
  ])('leaves the card %s after "%s" for its last take', async (expectedStatus, label) => {
    await renderTakes(card, [buildClip(card.id)])
    await requestRemoval(/^Take 1/)

    await pressButton(label)

    expect(getCards().get(card.id)?.status).toBe(expectedStatus)
  })
})
