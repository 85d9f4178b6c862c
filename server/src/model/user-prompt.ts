import type { CardSource, Conversation } from '../generation/card-writer.js'
import type { Message } from '../generation/schemas.js'

/** Escapes `<` in the JSON, so that `value` cannot close its tag. */
function delimitData(tagName: string, value: unknown): string {
  const json = JSON.stringify(value).replaceAll('<', '\\u003c')
  return `<${tagName}>\n${json}\n</${tagName}>`
}

function replaceCardsWithTitles({ role, text, cards = [], titles = [] }: Message): Message {
  const allTitles = [...new Set([...titles, ...cards.map((card) => card.title)])]
  return allTitles.length > 0 ? { role, text, titles: allTitles } : { role, text }
}

/** A revision refers to the latest cards. For older ones, a title is enough to avoid a repeat. */
function summarizeOlderCards(messages: Message[]): Message[] {
  const latestWithCards = messages.findLast((message) => message.cards?.length)
  return messages.map((message) =>
    message === latestWithCards ? message : replaceCardsWithTitles(message),
  )
}

/** Holds all text from the user. A system prompt holds none. */
export function buildUserPrompt(
  { brand, templateId, messages }: Conversation,
  source?: CardSource,
): string {
  const sections = [
    delimitData('brand', brand),
    delimitData('template_id', templateId ?? null),
    delimitData('conversation', summarizeOlderCards(messages)),
  ]
  if (source?.kind === 'topic') {
    sections.push(delimitData('topic', source.topic))
  }
  if (source?.kind === 'attachment') {
    sections.push(delimitData('attached_card', source.attachedCard))
  }
  return sections.join('\n\n')
}
