import type { CardInput } from '../generation/card-writer.js'

/** One per card of a reply. The calls cannot see each other, so the angles keep the cards apart. */
const ANGLES = [
  'show how to do it, with a hook that promises a result',
  'correct a mistake or a myth, with a hook that contradicts what viewers expect',
  'take the viewer into a familiar situation, with a hook that asks a question',
]

const QUESTION_RULE =
  'If the request is unclear or cannot become a video, ask one short question in "reply" and set "card" to null. A broad request such as "give me an idea" is clear enough.'

const NO_QUESTION_RULE =
  'Always write a card, and do not ask a question. If the request is unclear, choose its most likely meaning.'

const NEW_CARD_RULE =
  'Otherwise write one new card. If the request names no topic, choose one that this audience cares about and has not been offered.'

function listPromptRules(cardIndex: number, cardCount: number, isCardRequired: boolean): string[] {
  if (cardCount === 1) {
    return [
      'If the request changes a card in the conversation, return that whole card and keep what the user did not ask to change.',
      NEW_CARD_RULE,
    ]
  }
  const cardNumber = cardIndex + 1
  const surplusAction = isCardRequired
    ? 'write a variation from your angle'
    : 'set "card" to null and "reply" to ""'
  return [
    `The user receives ${cardCount} cards, each from a different writer. You write only card ${cardNumber}.`,
    `If the request changes cards in the conversation, return number ${cardNumber} of those cards, whole, and keep what the user did not ask to change. If it changes fewer cards than that, ${surplusAction}.`,
    `${NEW_CARD_RULE} If it lists several topics, take number ${cardNumber}.`,
    `Your angle: ${ANGLES[cardIndex]}.`,
    '"reply" can be shown above all of the cards, so do not count them or describe only yours.',
  ]
}

function listSourceRules({ source, isCardRequired }: CardInput): string[] {
  switch (source.kind) {
    case 'prompt':
      return listPromptRules(source.cardIndex, source.cardCount, isCardRequired)
    case 'topic':
      return [
        'Write one card about the idea in <topic>, in its format if it names one. Keep its title. Other writers cover any other topics in the request.',
      ]
    case 'attachment':
      return [
        '<attached_card> is the current text of a card, and replaces any version of it in the conversation. If the request builds on an earlier one that this text does not reflect, as "even shorter" does, follow both.',
        source.attachedCard.script
          ? 'Revise it as the request asks, and return the whole card. Copy word for word what the user did not ask to change, in its own language, even where it differs from the advice below. Fill in an empty title, hook or steps. If the request asks for other hooks, also replace the hook.'
          : 'It is an idea without a script. Write the whole card, following the request, and keep the fields that the user has filled in.',
      ]
  }
}

/** The rules that decide which card one model call writes, as a Markdown list. */
export function describeCardTask(input: CardInput): string {
  const rules = [input.isCardRequired ? NO_QUESTION_RULE : QUESTION_RULE, ...listSourceRules(input)]
  return rules.map((rule) => `- ${rule}`).join('\n')
}
