import { screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import { renderTakes } from '@test/cameraActions'
import { buildCard, buildClipSequence } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, pressRadio, renderApp, user } from '@test/renderApp'

async function renderCard(overrides: Partial<VideoCard> = {}, services = createFakeServices()) {
  const card = buildCard(overrides)
  await renderApp({ cards: [card] }, services)
  await navigateTo('CardDetail', { cardId: card.id })
  return services.sharing
}

async function renderExportSheet(...parameters: Parameters<typeof renderCard>) {
  const sharing = await renderCard(...parameters)
  await pressButton('Export')
  return sharing
}

describe('acceptance check 11: PDF export', () => {
  it('shares a PDF with the hook, steps, script, caption and hashtags', async () => {
    const sharing = await renderExportSheet()

    await pressButton('PDF')

    const pdfDocument = sharing.sharePdf.mock.lastCall?.[0]
    expect(pdfDocument?.fileName).toBe('Why your colour fades.pdf')
    expect(pdfDocument?.html).toContain('Your shower is stealing your colour.')
    expect(pdfDocument?.html).toContain('Close-up of faded ends')
    expect(pdfDocument?.html).toContain('Hot water lifts the cuticle.')
    expect(pdfDocument?.html).toContain('Save this for wash day.')
    expect(pdfDocument?.html).toContain('#balayage')
  })
})

describe('acceptance check 10: offline export', () => {
  it.each([
    ['PDF', 'sharePdf'],
    ['Plain text', 'shareFile'],
    ['Notes or Reminders', 'shareText'],
    ['Copy caption', 'copyText'],
  ] as const)('"%s" calls %s without a connection', async (buttonName, methodName) => {
    const services = createFakeServices()
    services.network.store.setState({ isOnline: false })
    const sharing = await renderExportSheet({}, services)

    await pressButton(buttonName)

    expect(sharing[methodName]).toHaveBeenCalledTimes(1)
  })
})

describe('sharing', () => {
  it('shares plain text as a file named after the card', async () => {
    const sharing = await renderExportSheet({ title: 'Before/after' })

    await pressButton('Plain text')

    expect(sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'Before after.txt',
      mimeType: 'text/plain',
      content: expect.stringContaining('Before/after\nBrand: Studio Luna'),
    })
  })

  it.each([
    ['PDF', 'sharePdf'],
    ['Plain text', 'shareFile'],
  ] as const)('lists a step’s starred take in "%s"', async (buttonName, methodName) => {
    const card = buildCard()
    const stepId = card.steps[1]?.id
    const clips = buildClipSequence(card.id, [{ stepId }, { stepId, isStarred: true }])
    const { sharing } = await renderTakes(card, clips)
    await pressButton('Export')

    await pressButton(buttonName)

    const sharedText = JSON.stringify(sharing[methodName].mock.lastCall)
    expect(sharedText.match(/Step \d · Take \d/g)).toEqual(['Step 2 · Take 2'])
  })

  it('includes the shoot date in the text for notes or reminders', async () => {
    const sharing = await renderExportSheet({ scheduledAt: '2027-01-10T15:30:00.000Z' })

    await pressButton('Notes or Reminders')

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Sunday 10 January 2027, 16:30'),
    )
  })

  it('includes the last keystroke before the export', async () => {
    const sharing = await renderCard({ script: '' })
    await user.type(screen.getByLabelText('Script'), 'Rinse', { skipBlur: true })

    await pressButton('Export')
    await pressButton('Notes or Reminders')

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('SCRIPT\nRinse'))
  })

  it('disables the other formats while an export is pending', async () => {
    const sharing = await renderExportSheet()
    sharing.sharePdf.mockReturnValue(new Promise(() => undefined))

    await pressButton('PDF')

    expect(
      await screen.findByRole('button', { name: 'Plain text', disabled: true }),
    ).toBeOnTheScreen()
  })

  it('shows an error when the PDF fails', async () => {
    const sharing = await renderExportSheet()
    sharing.sharePdf.mockRejectedValue(new Error('ENOSPC'))

    await pressButton('PDF')

    expect(await screen.findByText('Couldn’t share the PDF. Try again.')).toBeOnTheScreen()
  })

  it('allows a retry when the PDF fails', async () => {
    const sharing = await renderExportSheet()
    sharing.sharePdf.mockRejectedValue(new Error('ENOSPC'))

    await pressButton('PDF')

    await screen.findByText(/^Couldn’t share/)
    expect(await screen.findByRole('button', { name: 'PDF', disabled: false })).toBeOnTheScreen()
  })
})

describe('Copy caption', () => {
  it('counts exactly the text that it copies', async () => {
    const sharing = await renderExportSheet({ caption: 'New #look 😀', hashtags: ['#hair'] })

    await pressButton('Copy caption')

    expect(sharing.copyText).toHaveBeenCalledWith('New #look 😀\n\n#hair')
    expect(screen.getByText('19 / 2,200 characters · 2 / 5 hashtags')).toBeOnTheScreen()
  })

  it('confirms the copy temporarily', async () => {
    await renderExportSheet()

    await pressButton('Copy caption')
    await screen.findByRole('button', { name: 'Copied' })
    await advanceTime(3000)

    expect(screen.getByRole('button', { name: 'Copy caption' })).toBeOnTheScreen()
  })

  it('shows an error when the clipboard fails', async () => {
    const sharing = await renderExportSheet()
    sharing.copyText.mockRejectedValue(new Error('Clipboard unavailable'))

    await pressButton('Copy caption')

    expect(await screen.findByText('Couldn’t copy that. Try again.')).toBeOnTheScreen()
  })

  it('warns about the limit of the selected platform', async () => {
    await renderExportSheet({ caption: 'x'.repeat(4010), hashtags: [] })

    await pressRadio('TikTok')

    expect(screen.getByText('Remove 10 characters before you post to TikTok.')).toBeOnTheScreen()
  })

  it('warns about a blank in the caption of any card', async () => {
    await renderExportSheet({ templateId: null, caption: 'Just in: {product}.' })

    expect(screen.getByText('Fill in {product} before you post.')).toBeOnTheScreen()
  })

  it('copies a caption past the limit in full', async () => {
    const caption = 'x'.repeat(2300)
    const sharing = await renderExportSheet({ caption, hashtags: [] })

    await pressButton('Copy caption')

    expect(sharing.copyText).toHaveBeenCalledWith(caption)
  })

  it('copies the title separately for YouTube Shorts', async () => {
    const sharing = await renderExportSheet()
    await pressRadio('YouTube Shorts')

    await pressButton('Copy title')

    expect(sharing.copyText).toHaveBeenCalledWith('Why your colour fades')
  })

  it('warns about a YouTube Shorts title past 100 characters', async () => {
    await renderExportSheet({ title: 'x'.repeat(101) })

    await pressRadio('YouTube Shorts')

    expect(
      screen.getByText('Remove 1 character before you post to YouTube Shorts.'),
    ).toBeOnTheScreen()
  })

  it('returns to the editor when there is nothing to copy', async () => {
    await renderExportSheet({ caption: '', hashtags: [] })

    await pressButton('Edit card')

    expect(screen.getByLabelText('Caption')).toBeOnTheScreen()
  })
})

describe('Mark published', () => {
  it('publishes a shot card', async () => {
    await renderExportSheet({ status: 'shot' })

    await pressButton('Mark published')

    expect(screen.getByRole('button', { name: 'Status, Published' })).toBeOnTheScreen()
  })

  it.each(['scripted', 'published'] as const)('is not offered for a %s card', async (status) => {
    await renderExportSheet({ status })

    expect(screen.queryByRole('button', { name: 'Mark published' })).not.toBeOnTheScreen()
  })
})
