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
    steps: ['Close-up: hold the diffuser still'],
    script: 'Use low heat and keep it still.',
    caption: 'Less movement, less frizz.',
    hashtags: ['#curlyhair'],
    ...overrides,
  }
}

export function buildCards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => buildCard({ title: `Card ${index + 1}` }))
}

export function buildUserMessage(text = 'A video about frizz') {
  return { role: 'user', text }
}

export function buildGenerateRequest(overrides = {}) {
  return { brand: buildBrand(), messages: [buildUserMessage()], ...overrides }
}

/** Returns the JSON text that a model would write. */
export function buildModelOutput(overrides = {}) {
  return JSON.stringify({ reply: 'Here is your video.', cards: [buildCard()], ...overrides })
}

export function buildWrongCode(code) {
  return code === '000000' ? '000001' : '000000'
}
