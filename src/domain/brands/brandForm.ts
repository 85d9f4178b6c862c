import * as z from 'zod'

import { countCharacters, formatCount } from '@/domain/text'

import { BRAND_LIMITS, SECTORS, type BrandFields } from './brand'
import { getLanguageName } from './languages'

const PRESET_TONES = ['friendly', 'expert', 'playful', 'premium'] as const

function createTextSchema(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= limit,
      `Use ${formatCount(limit, 'character')} or fewer.`,
    )
}

const customToneSchema = createTextSchema(BRAND_LIMITS.tone).min(
  1,
  'Describe your tone, or choose one above.',
)

/** Validates the Brand editor's values and converts them to the fields that a brand stores. */
export const brandFormSchema = z
  .object({
    name: createTextSchema(BRAND_LIMITS.name).min(1, 'Enter your brand’s name.'),
    description: createTextSchema(BRAND_LIMITS.description).min(
      1,
      'Say what you do in a sentence or two.',
    ),
    audience: createTextSchema(BRAND_LIMITS.audience),
    toneChoice: z.enum([...PRESET_TONES, 'custom']),
    customTone: z.string().trim(),
    sector: z.enum(SECTORS),
    outputLanguage: createTextSchema(BRAND_LIMITS.outputLanguage),
    businessDetails: createTextSchema(BRAND_LIMITS.businessDetails),
  })
  .superRefine(({ toneChoice, customTone }, context) => {
    if (toneChoice !== 'custom') return
    for (const { message } of customToneSchema.safeParse(customTone).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['customTone'], message })
    }
  })
  .transform(({ toneChoice, customTone, ...fields }): BrandFields => ({
    ...fields,
    tone: toneChoice === 'custom' ? customTone : toneChoice,
  }))

export type BrandFormValues = z.input<typeof brandFormSchema>

export function createEmptyFormValues(languageCode: string): BrandFormValues {
  return {
    name: '',
    description: '',
    audience: '',
    toneChoice: 'friendly',
    customTone: '',
    sector: 'other',
    outputLanguage: getLanguageName(languageCode),
    businessDetails: '',
  }
}

export function convertToFormValues({
  name,
  description,
  audience,
  tone,
  sector,
  outputLanguage,
  businessDetails,
}: BrandFields): BrandFormValues {
  const presetTone = PRESET_TONES.find((preset) => preset === tone)
  return {
    name,
    description,
    audience,
    toneChoice: presetTone ?? 'custom',
    customTone: presetTone ? '' : tone,
    sector,
    outputLanguage,
    businessDetails,
  }
}
