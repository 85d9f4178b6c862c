import { screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { getGenerateRequests, renderChat, submitPrompt } from '@test/chatActions'
import { buildPreview, buildReply } from '@test/factories'
import { pressButton } from '@test/renderApp'

const SPARE_HOOK = 'Still cutting it wet?'
const preview = buildPreview({ title: 'Fringes', spareHooks: [SPARE_HOOK] })

async function selectSpareHook() {
  await pressButton(/^Fringes:/)
  await pressButton(SPARE_HOOK)
}

describe('swapping the hook of a preview', () => {
  const messages = [buildReply({ cards: [preview] })]

  it('offers the replaced hook', async () => {
    await renderChat({ messages: [buildReply({ cards: [preview, buildPreview()] })] })

    await selectSpareHook()

    expect(screen.getByRole('button', { name: preview.hook })).toBeOnTheScreen()
  })

  it('applies to the card that is saved afterwards', async () => {
    await renderChat({ messages })
    await selectSpareHook()

    await pressButton('Save to library')

    expect(getCards().get(preview.id)?.hook).toBe(SPARE_HOOK)
  })

  it('applies to the card that was saved before', async () => {
    await renderChat({ messages })
    await pressButton('Save to library')

    await selectSpareHook()

    expect(getCards().get(preview.id)?.hook).toBe(SPARE_HOOK)
  })

  it('applies to the attached card', async () => {
    const { api } = await renderChat({ messages })
    await pressButton('Improve with AI')
    await selectSpareHook()
    await pressButton('Close')

    await submitPrompt('Make it shorter')

    expect(getGenerateRequests(api)).toMatchObject([{ attachedCard: { hook: SPARE_HOOK } }])
  })
})
