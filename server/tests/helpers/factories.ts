import { buildCardInputs } from '../../src/generation/card-inputs.js'

export const EMAIL = 'creator@example.com'
export const OTHER_EMAIL = 'other@example.com'

export function buildBrand(overrides = {}) {
  return {
    name: 'Studio Riccio',
    description: 'A salon for curly hair',
    audience: 'Adults with curls',
    tone: 'friendly',
    sector: 'hairdresser',
    outputLanguage: 'Italian',
    ...overrides,
  }
}

export function buildCard(overrides = {}) {
  return {
    title: 'Diffuser basics',
    hook: 'Your diffuser is not the reason for your frizz.',
    spareHooks: ['Why does your diffuser cause frizz?', 'Stop moving your diffuser.'],
    steps: ['Close-up: hold the diffuser still'],
    script: 'Use low heat and keep it still.',
    caption: 'Less movement, less frizz.',
    hashtags: ['#curlyhair'],
    ...overrides,
  }
}

/** Cards with different values of `cardNumber` are not duplicates. */
export function buildNumberedCard(cardNumber) {
  return buildCard({
    title: `Card ${cardNumber}`,
    hook: `Hook ${cardNumber}`,
    script: `Script ${cardNumber}`,
  })
}

export function buildCards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => buildNumberedCard(index + 1))
}

export function buildIdeaCard(title = 'Winter static') {
  return { title, hook: '', steps: [], script: '', caption: '', hashtags: [] }
}

export function buildIdeas(ideaCount) {
  return Array.from({ length: ideaCount }, (_, index) => ({
    title: `Idea ${index + 1}`,
    format: 'Quick tip',
  }))
}

export function buildUserMessage(text = 'A video about frizz') {
  return { role: 'user', text }
}

export function buildGenerateRequest(overrides = {}) {
  return { brand: buildBrand(), messages: [buildUserMessage()], ...overrides }
}

/** Returns what the `CardWriter` receives for a request with `overrides`. */
export function buildCardInput(overrides = {}) {
  const allowance = { maxCardCount: 1, isRedelivery: false }
  return buildCardInputs(buildGenerateRequest(overrides), allowance)[0]
}

/** Returns the JSON text that a model would write. */
export function buildModelOutput(overrides = {}) {
  return JSON.stringify({ reply: 'Here is your video.', card: buildCard(), ...overrides })
}

export const QUESTION_OUTPUT = buildModelOutput({ reply: 'Which product?', card: null })

export function buildWrongCode(code) {
  return code === '000000' ? '000001' : '000000'
}
