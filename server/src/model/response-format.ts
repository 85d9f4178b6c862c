// These schemas state structure only. Claude rejects array bounds, and llama.cpp silently drops the
// whole grammar for a large `maxLength` or a `pattern`. model-output.ts enforces the limits.

const STRING_SCHEMA = { type: 'string' }
const STRING_LIST_SCHEMA = { type: 'array', items: STRING_SCHEMA }

function buildObjectSchema(properties: Record<string, object>): object {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  }
}

function buildResponseFormat(name: string, properties: Record<string, object>): object {
  const schema = buildObjectSchema({ reply: STRING_SCHEMA, ...properties })
  return { type: 'json_schema', json_schema: { name, strict: true, schema } }
}

const CARD_SCHEMA = buildObjectSchema({
  title: STRING_SCHEMA,
  hook: STRING_SCHEMA,
  spareHooks: STRING_LIST_SCHEMA,
  steps: STRING_LIST_SCHEMA,
  script: STRING_SCHEMA,
  caption: STRING_SCHEMA,
  hashtags: STRING_LIST_SCHEMA,
})

const IDEA_SCHEMA = buildObjectSchema({ title: STRING_SCHEMA, format: STRING_SCHEMA })

export const IDEAS_RESPONSE_FORMAT = buildResponseFormat('video_ideas', {
  ideas: { type: 'array', items: IDEA_SCHEMA },
})

export function buildCardResponseFormat(isCardRequired: boolean): object {
  const card = isCardRequired ? CARD_SCHEMA : { anyOf: [CARD_SCHEMA, { type: 'null' }] }
  return buildResponseFormat('video_card', { card })
}
