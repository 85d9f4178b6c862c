import { screen } from '@testing-library/react-native'

import { useBrandStore } from '@/store/state/brandStore'
import { useCardStore } from '@/store/state/cardStore'
import { useMessageStore } from '@/store/state/messageStore'
import { fillField, findBrandSwitcher } from '@test/brandActions'
import {
  BRAND_ID,
  buildBrand,
  buildCard,
  buildClip,
  buildMessage,
  buildSecondBrand,
} from '@test/factories'
import { navigateTo, pressButton, pressRadio, renderApp, restartApp, user } from '@test/renderApp'

const TWO_BRANDS = [buildBrand(), buildSecondBrand()]
const SECOND_BRAND_ID = buildSecondBrand().id

async function renderEditor(data?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(data)
  await navigateTo('BrandEditor', { brandId: BRAND_ID })
  return services
}

async function confirmDeletion() {
  await pressButton('Delete brand')
  await screen.findByRole('heading', { name: 'Delete Studio Luna?' })
  await pressButton('Delete brand')
}

function getStoredBrand() {
  return useBrandStore.getState().get(BRAND_ID)
}

describe('BrandEditorScreen', () => {
  it('saves the prices, hours and links', async () => {
    await renderEditor()
    await fillField('Prices, hours and links', 'Balayage from £90')

    await pressButton('Save brand')

    expect(getStoredBrand()?.businessDetails).toBe('Balayage from £90')
  })

  it('keeps a saved change after a restart', async () => {
    const services = await renderEditor()
    await fillField('Name', 'Luna Colour')
    await pressButton('Save brand')

    await restartApp(services)

    expect(await findBrandSwitcher('Luna Colour')).toBeOnTheScreen()
  })

  it.each([
    ['Name', 'Enter your brand’s name.'],
    ['What you do', 'Say what you do in a sentence or two.'],
  ])('shows an error instead of saving when "%s" is empty', async (label, expectedError) => {
    await renderEditor()
    await user.clear(screen.getByLabelText(label))

    await pressButton('Save brand')

    expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen()
    expect(getStoredBrand()).toEqual(buildBrand())
  })

  it('saves a custom tone', async () => {
    await renderEditor()

    await pressRadio('Custom…')
    await fillField('Your tone', 'Dry and direct')
    await pressButton('Save brand')

    expect(getStoredBrand()?.tone).toBe('Dry and direct')
  })

  it('saves the chosen sector', async () => {
    await renderEditor()

    await pressRadio('Food service')
    await pressButton('Save brand')

    expect(getStoredBrand()?.sector).toBe('food_service')
  })

  it('saves the chosen language', async () => {
    await renderEditor()

    await pressButton(/Write cards in/)
    await pressRadio('Italian')
    await pressButton('Save brand')

    expect(getStoredBrand()?.outputLanguage).toBe('Italian')
  })

  it('accepts a typed language that is not listed', async () => {
    await renderEditor()
    await pressButton(/Write cards in/)

    await fillField('Search languages', 'Sardinian')
    await pressButton(/Use “Sardinian”/)

    expect(screen.getByRole('button', { name: 'Write cards in, Sardinian' })).toBeOnTheScreen()
  })

  it('explains why a typed language past 60 characters is rejected', async () => {
    await renderEditor()
    await pressButton(/Write cards in/)

    await fillField('Search languages', 'x'.repeat(61))

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen()
  })
})

describe('leaving the editor', () => {
  it('goes back at once when nothing has changed', async () => {
    await renderEditor()

    await pressButton('Back')

    expect(await findBrandSwitcher('Studio Luna')).toBeOnTheScreen()
  })

  it('keeps the typed text after Keep editing', async () => {
    await renderEditor()
    await fillField('Name', 'Luna Colour')

    await pressButton('Back')
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Luna Colour')
  })

  it('goes back without saving after Discard changes', async () => {
    await renderEditor()
    await fillField('Name', 'Luna Colour')

    await pressButton('Back')
    await pressButton('Discard changes')

    expect(await findBrandSwitcher('Studio Luna')).toBeOnTheScreen()
  })
})

describe('deleting a brand', () => {
  const otherCard = buildCard({ brandId: SECOND_BRAND_ID })
  const otherMessage = buildMessage({ brandId: SECOND_BRAND_ID })
  const data = {
    brands: TWO_BRANDS,
    cards: [buildCard(), buildCard(), otherCard],
    messages: [buildMessage(), otherMessage],
  }

  it('states how many of its cards and messages are deleted', async () => {
    await renderEditor(data)

    await pressButton('Delete brand')

    expect(screen.getByText(/its 2 cards and 1 chat message\./)).toBeOnTheScreen()
  })

  it('warns about clips that are not in the photo library', async () => {
    const card = buildCard()
    await renderEditor({ cards: [card], clips: [buildClip(card.id, { state: 'kept' })] })

    await pressButton('Delete brand')

    expect(screen.getByRole('alert', { name: /lose 1 take/ })).toBeOnTheScreen()
  })

  it('leaves only the cards and messages of other brands', async () => {
    await renderEditor(data)

    await confirmDeletion()

    expect([...useCardStore.getState().keys()]).toEqual([otherCard.id])
    expect([...useMessageStore.getState().keys()]).toEqual([otherMessage.id])
  })

  it('activates the remaining brand', async () => {
    await renderEditor(data)

    await confirmDeletion()

    expect(await findBrandSwitcher('Corner Bakery')).toBeOnTheScreen()
  })

  it('opens Create Brand after the last brand, even with unsaved changes', async () => {
    await renderEditor()
    await fillField('Name', 'Luna Colour')

    await confirmDeletion()

    expect(await screen.findByRole('heading', { name: 'Your brand' })).toBeOnTheScreen()
  })
})
