import { CARD_LIMITS } from '../generation/card-schemas.js'
import { PROMPT_INTRODUCTION } from './prompt-introduction.js'

/** The system prompt of a request for ideas. */
export function buildIdeasPrompt(ideaCount: number): string {
  return `${PROMPT_INTRODUCTION}

# Task
Suggest exactly ${ideaCount} video ideas. The user will choose which of them become cards. Do not ask a question.
- If the request names a theme, every idea belongs to it. Otherwise choose what this audience cares about.
- Each idea has its own subject, and none repeats a video that the user has already been offered.
- Use details of this brand and its audience. Never invent prices, offers, statistics or claims.

# Idea fields
title (at most ${CARD_LIMITS.titleLength} characters)
- One line of 3-8 words that says what the video is about, in the brand's outputLanguage and tone.

format
- One of these English labels: Quick tip, Explainer, Tutorial, Mistake, Myth, Before and after, Behind the scenes, Story, Question, Comparison, List.
- Vary the formats, unless the request or the template asks for one.

# Output
Return one JSON object and nothing else, with no Markdown. Keep the keys in English.
"reply" is one sentence to the user, in the brand's outputLanguage, that does not repeat or count the ideas.
{"reply": "...", "ideas": [{"title": "...", "format": "..."}]}`
}
