import {
  CARD_LIMITS,
  type AttachedCard,
  type GeneratedCard,
} from '../../src/generation/card-schemas.js'
import type { CardOutput } from '../../src/generation/model-output.js'
import type { Brand } from '../../src/generation/schemas.js'
import { buildTopicCard } from './topic-card.js'

const SENTENCE_END_PATTERN = /(?<=[.!?]”?) /

const SIMPLER_WORDS = new Map(
  Object.entries({
    appointment: 'visit',
    choose: 'pick',
    constantly: 'a lot',
    cuticle: 'outer layer',
    difference: 'change',
    immediately: 'at once',
    notice: 'see',
    several: 'a few',
    understand: 'get',
    volume: 'lift',
    whenever: 'when',
  }),
)

const STRONG_HOOK = 'Stop scrolling. You’re probably getting this wrong.'
const SECOND_STRONG_HOOK = 'Nobody tells you this, so I will.'
const CALL_TO_ACTION = 'Know someone who needs this? Send it to them now.'

/** Drops the last sentence of each paragraph that has several, or else the second paragraph. */
function shortenScript(script: string): string {
  const paragraphs = script.split('\n\n')
  const shortScript = paragraphs
    .map((paragraph) => paragraph.split(SENTENCE_END_PATTERN).slice(0, -1).join(' ') || paragraph)
    .join('\n\n')
  return shortScript === script ? paragraphs.toSpliced(1, 1).join('\n\n') : shortScript
}

/** Replaces long words, and splits a sentence at a conjunction. The result always differs. */
function simplifyScript(script: string): string {
  const simpleScript = script
    .replace(/\p{L}+/gu, (word) => SIMPLER_WORDS.get(word) ?? word)
    .replaceAll(', and ', '. And ')
    .replaceAll(', but ', '. But ')
    .replaceAll(', so ', '. So ')
  return simpleScript === script ? `It’s simple. ${script}` : simpleScript
}

function truncateScript(script: string): string {
  return [...script].slice(0, CARD_LIMITS.scriptLength).join('')
}

function fillEmptyFields(card: AttachedCard, brand: Brand): GeneratedCard {
  const topicCard = buildTopicCard({ title: card.title || 'My next video', format: '' }, brand)
  return {
    ...topicCard,
    hook: card.hook || topicCard.hook,
    steps: card.steps.length > 0 ? card.steps : topicCard.steps,
    script: card.script || topicCard.script,
    caption: card.caption || topicCard.caption,
    hashtags: card.hashtags.length > 0 ? card.hashtags : topicCard.hashtags,
  }
}

/** Follows the app's quick instructions. Any other `instruction` adds a call to action. */
export function reviseCard(
  attachedCard: AttachedCard,
  instruction: string,
  brand: Brand,
): CardOutput {
  const card = fillEmptyFields(attachedCard, brand)
  const replaceScript = (script: string): GeneratedCard => ({
    ...card,
    script: truncateScript(script),
  })

  if (attachedCard.script === '') {
    return { reply: 'I’ve turned your idea into a card you can film today.', card }
  }
  if (/short/i.test(instruction)) {
    return {
      reply: 'I’ve cut it down and kept the main point.',
      card: replaceScript(shortenScript(card.script)),
    }
  }
  if (/simpl/i.test(instruction)) {
    return {
      reply: 'I’ve used plainer words and shorter sentences.',
      card: replaceScript(simplifyScript(card.script)),
    }
  }
  if (/hook/i.test(instruction)) {
    const hook = card.hook === STRONG_HOOK ? SECOND_STRONG_HOOK : STRONG_HOOK
    return { reply: 'This hook gives people a reason to stay.', card: { ...card, hook } }
  }
  return {
    reply: 'I’ve given it a clearer ending.',
    card: replaceScript(`${card.script}\n\n${CALL_TO_ACTION}`),
  }
}
