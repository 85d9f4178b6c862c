import { fireEvent, screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { CARD_ID, changeText, renderCard } from '@test/cardActions'
import { buildSteps } from '@test/factories'
import { pressButton, restartApp, user } from '@test/renderApp'

function getStepTexts() {
  return getCards()
    .get(CARD_ID)
    ?.steps.map((step) => step.text)
}

describe('steps', () => {
  const steps = buildSteps(['Before', 'After'])

  it('adds a step at the end', async () => {
    await renderCard({ steps })

    await pressButton('Add step')
    await changeText('Step 3', 'Smile')

    expect(getStepTexts()).toEqual(['Before', 'After', 'Smile'])
  })

  it('does not focus a new step before the list has positioned it', async () => {
    await renderCard({ steps })

    await pressButton('Add step')

    expect(screen.getByLabelText('Step 3')).not.toHaveProp('autoFocus', true)
  })

  it('adds a step below the current one on return', async () => {
    await renderCard({ steps })

    fireEvent(screen.getByLabelText('Step 1'), 'submitEditing')
    await changeText('Step 2', 'During')

    expect(getStepTexts()).toEqual(['Before', 'During', 'After'])
  })

  it('removes a blank step when the screen closes', async () => {
    await renderCard({ steps })
    await pressButton('Add step')

    await pressButton('Back')

    expect(getStepTexts()).toEqual(['Before', 'After'])
  })

  it('removes a blank step after a restart', async () => {
    const services = await renderCard({ steps })
    await pressButton('Add step')

    await restartApp(services)

    expect(getStepTexts()).toEqual(['Before', 'After'])
  })

  it('does not count a blank step', async () => {
    await renderCard({ steps })

    await pressButton('Add step')

    expect(screen.getByText('0 of 2 steps')).toBeOnTheScreen()
  })

  it('makes three steps of three pasted lines', async () => {
    await renderCard({ steps })

    await changeText('Step 1', 'Wash\nCut\nDry')

    expect(getStepTexts()).toEqual(['Wash', 'Cut', 'Dry', 'After'])
  })

  it('rejects pasted lines that would make more than 50 steps', async () => {
    await renderCard({ steps })

    await changeText('Step 1', 'Wash\n'.repeat(50))

    expect(screen.getByRole('alert', { name: /up to 50 steps/ })).toBeOnTheScreen()
    expect(getStepTexts()).toEqual(['Before', 'After'])
  })

  it('counts a ticked step', async () => {
    await renderCard({ steps })

    await user.press(screen.getByRole('checkbox', { name: 'Step 2 done' }))

    expect(screen.getByText('1 of 2 steps')).toBeOnTheScreen()
  })

  it('removes the focused step', async () => {
    await renderCard({ steps })
    fireEvent(screen.getByLabelText('Step 1'), 'focus')

    await pressButton('Remove step 1')

    expect(getStepTexts()).toEqual(['After'])
  })

  it('restores a removed step at its index on Undo', async () => {
    await renderCard({ steps })
    fireEvent(screen.getByLabelText('Step 1'), 'focus')
    await pressButton('Remove step 1')

    await pressButton('Undo')

    expect(getStepTexts()).toEqual(['Before', 'After'])
  })

  it('restores two removed steps on one Undo', async () => {
    await renderCard({ steps })
    fireEvent(screen.getByLabelText('Step 2'), 'focus')
    await pressButton('Remove step 2')
    fireEvent(screen.getByLabelText('Step 1'), 'focus')
    await pressButton('Remove step 1')

    await pressButton('Undo')

    expect(getStepTexts()).toEqual(['Before', 'After'])
  })

  it('moves a step with an accessibility action', async () => {
    await renderCard({ steps })

    fireEvent(screen.getByLabelText('Reorder step 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    })

    expect(getStepTexts()).toEqual(['After', 'Before'])
  })
})
