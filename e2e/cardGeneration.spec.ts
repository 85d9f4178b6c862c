import { expect, openTab, pressButton } from './support'
import { enterLoginCode, submitEmail, submitPrompt } from './support/chat'
import { MODEL_CARD, test } from './support/modelServer'

test('a new user gets a card from the model and finds it in the Library after a restart', async ({
  page,
  modelRequestBodies,
}) => {
  await test.step('create a brand', async () => {
    await page.goto('/')
    await pressButton(page, 'Continue')
    await pressButton(page, 'Continue')
    await pressButton(page, 'Create my brand')
    await page.getByRole('textbox', { name: 'Name' }).fill('Studio Luna')
    await page.getByRole('textbox', { name: 'What you do' }).fill('A two-chair colour studio.')
    await page.getByRole('radio', { name: 'Hairdresser' }).click()
    await pressButton(page, 'Save brand')
  })

  await test.step('send a prompt and sign in', async () => {
    await pressButton(page, 'New chat')
    await submitPrompt(page)
    await pressButton(page, 'Agree and continue')
    await submitEmail(page)
    await enterLoginCode(page)
  })

  await test.step('save the generated card', async () => {
    await pressButton(page, 'Save to library')
    await expect(page.getByText('Saved', { exact: true })).toBeVisible()
  })

  await page.reload()

  await expect(page.getByText('2 of 3 AI cards left this month')).toBeVisible()
  await openTab(page, 'Library')
  await expect(page.getByRole('button', { name: MODEL_CARD.title })).toBeVisible()
  expect(modelRequestBodies).toEqual([expect.stringContaining('A two-chair colour studio.')])
})
