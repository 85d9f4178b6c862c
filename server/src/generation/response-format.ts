import { CARD_LIMITS } from './card-schemas.js'

const STRING_SCHEMA = { type: 'string' }

function buildObjectSchema(properties: Record<string, object>): object {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  }
}

/**
 * States structure and array bounds only, because llama.cpp silently drops the whole grammar for a
 * large `maxLength` or an unsupported `pattern`. `parseModelOutput` enforces the other limits.
 */
export function buildResponseFormat(cardCount: number): object {
  const cardSchema = buildObjectSchema({
    title: STRING_SCHEMA,
    hook: STRING_SCHEMA,
    steps: { type: 'array', items: STRING_SCHEMA, minItems: 1, maxItems: CARD_LIMITS.stepCount },
    script: STRING_SCHEMA,
    caption: STRING_SCHEMA,
    hashtags: { type: 'array', items: STRING_SCHEMA, maxItems: CARD_LIMITS.hashtagCount },
  })
  const schema = buildObjectSchema({
    reply: STRING_SCHEMA,
    cards: { type: 'array', items: cardSchema, maxItems: cardCount },
  })
  return { type: 'json_schema', json_schema: { name: 'video_cards', strict: true, schema } }
}
