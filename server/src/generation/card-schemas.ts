import { z } from 'zod'
import { createTextSchema } from '../http/validation.js'

export const CARD_LIMITS = {
  titleLength: 120,
  hookLength: 150,
  spareHookCount: 2,
  stepCount: 12,
  stepLength: 500,
  scriptLength: 2000,
  captionLength: 2200,
  hashtagCount: 30,
  hashtagLength: 100,
}

const hookSchema = createTextSchema(1, CARD_LIMITS.hookLength)

const stepListSchema = z
  .array(createTextSchema(1, CARD_LIMITS.stepLength))
  .max(CARD_LIMITS.stepCount)

const hashtagSchema = createTextSchema(2, CARD_LIMITS.hashtagLength).regex(
  /^#\S+$/,
  'Must begin with # and contain no spaces',
)

export const cardTextSchema = z.object({
  title: createTextSchema(1, CARD_LIMITS.titleLength),
  hook: hookSchema,
  steps: stepListSchema.min(1),
  script: createTextSchema(0, CARD_LIMITS.scriptLength),
  caption: createTextSchema(0, CARD_LIMITS.captionLength),
  hashtags: z.array(hashtagSchema).max(CARD_LIMITS.hashtagCount),
})

// With additionalProperties stated, requests and responses share one OpenAPI component.
export const generatedCardSchema = cardTextSchema
  .extend({
    spareHooks: z.array(hookSchema).max(CARD_LIMITS.spareHookCount).optional().meta({
      description: 'Alternatives to `hook`. Present in every response.',
    }),
    topicIndex: z.int().nonnegative().optional().meta({
      description: 'The index of the topic of this card. Only for a request with `topics`.',
    }),
  })
  .meta({ id: 'GeneratedCard', additionalProperties: false })

export const attachedCardSchema = cardTextSchema
  .extend({
    title: createTextSchema(0, CARD_LIMITS.titleLength),
    hook: createTextSchema(0, CARD_LIMITS.hookLength),
    steps: stepListSchema,
  })
  .meta({
    id: 'AttachedCard',
    description: 'A card to revise, or to write if `script` is empty. Any field can be empty.',
  })

export const ideaSchema = z
  .object({
    title: cardTextSchema.shape.title,
    format: createTextSchema(0, 40).meta({ description: 'An English label, such as `Quick tip`.' }),
  })
  .meta({ id: 'Idea', additionalProperties: false })

export type GeneratedCard = z.infer<typeof generatedCardSchema>
export type AttachedCard = z.infer<typeof attachedCardSchema>
export type Idea = z.infer<typeof ideaSchema>
