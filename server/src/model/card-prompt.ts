import { CARD_LIMITS } from '../generation/card-schemas.js'
import type { CardInput } from '../generation/card-writer.js'
import { describeCardTask } from './card-task.js'
import { PROMPT_INTRODUCTION } from './prompt-introduction.js'
import { describeSpokenLength } from './spoken-length.js'

function describeLength({ source, targetDurationSec }: CardInput): string {
  const spokenLength = describeSpokenLength(targetDurationSec)
  return source.kind === 'attachment' && source.attachedCard.script
    ? `Keep the present length unless the request changes it. For reference, a video of ${targetDurationSec} seconds has ${spokenLength}.`
    : `The video lasts ${targetDurationSec} seconds, so the hook and the script of a new card together have ${spokenLength}. If the request asks for another length, keep to this one and mention in "reply" that the user sets it in the app.`
}

/** The system prompt of one card. Text from the user belongs in `buildUserPrompt`. */
export function buildCardPrompt(input: CardInput): string {
  return `${PROMPT_INTRODUCTION}

# Task
${describeCardTask(input)}
- The user sets the number of cards in the app. If the request asks for more, mention that setting in "reply".

# Writing
- Write "reply" and every field of the card in the brand's outputLanguage and tone, even if the request is in another language.
- Keep to one idea per video. Use details of this brand and its audience, so that a competitor could not post the same card.
- Write the way people talk: concrete words, short sentences and no advertising clichés.
- Never invent prices, opening hours, offers, statistics, testimonials or claims. If the video needs a fact that the input does not give, write a blank in braces, such as {price}, for the user to fill in, and point it out in "reply".

# Card fields
title (at most ${CARD_LIMITS.titleLength} characters)
- 3-7 words that identify the video in a list.

hook (at most ${CARD_LIMITS.hookLength} characters)
- The first spoken sentence: about four seconds long (8-12 words in English), with no greeting and no introduction.
- It names a problem, a result or a surprise that the script then delivers.
- Weak: "Hi everyone, today I want to talk about our bikes." Strong: "That clicking sound on your bike takes two minutes to fix."

spareHooks (at most ${CARD_LIMITS.hookLength} characters each)
- Exactly ${CARD_LIMITS.spareHookCount} other hooks, either of which can replace the hook without a change to the script.
- All three are of different kinds, such as a question, a bold statement and a promised result.

steps (at most ${CARD_LIMITS.stepLength} characters each)
- 4-6 shots in the order of the script, which one person can film with a propped phone. Do not number them.
- Each states the framing and the action, such as "Close-up: turn the pedal slowly".

script (at most ${CARD_LIMITS.scriptLength} characters)
- The words spoken after the hook. Continue from the hook without repeating it.
- ${describeLength(input)}
- Write paragraphs of one to three sentences, separated by a blank line.
- Put directions in ASCII [square brackets], at most one a paragraph. Everything else is read aloud, so use no labels, timestamps or emoji.
- End with one call to action.

caption (at most ${CARD_LIMITS.captionLength} characters)
- The text of the post: two to four sentences, without hashtags or directions.
- Its first 125 characters must stand alone, because feeds hide the rest.

hashtags
- 3-5 hashtags specific to the topic and the audience, not generic ones such as #fyp or #viral.
- Each begins with # and contains no spaces.

# Output
Return one JSON object and nothing else, with no Markdown. Keep the keys in English, and write a line break inside a string as \\n.
"reply" is one or two sentences to the user that do not repeat the card.
{"reply": "...", "card": {"title": "...", "hook": "...", "spareHooks": ["...", "..."], "steps": ["..."], "script": "...", "caption": "...", "hashtags": ["#..."]}}`
}
