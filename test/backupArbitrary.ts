import fc from 'fast-check'

import type { BackupData } from '@/domain/backup/backup'
import { SECTORS, type BrandProfile } from '@/domain/brands/brand'
import { CARD_STAGES, CARD_STATUSES, type VideoCard } from '@/domain/cards/card'
import { CARD_COUNT_OPTIONS, DURATION_OPTIONS_SEC, type ChatMessage } from '@/domain/chat/message'
import type { Clip } from '@/domain/clips/clip'
import {
  COUNTDOWN_OPTIONS_SEC,
  FONT_SIZE_RANGE,
  SCROLL_MODES,
  SPEED_RANGE,
} from '@/domain/preferences'

const id = fc.uuid({ version: 4 })
/** Any Unicode text, and text made of the characters that JSON or a decoder treats specially. */
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom('"', '\\', '\n', '\r', '\0', '\u2028', '\uFEFF', '\uD83C') }),
)
const texts = fc.array(text, { maxLength: 3 })
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString())
const reminderOffset = fc.constantFrom(null, 0, 60, 1440)
const contentFields = { title: text, hook: text, script: text, caption: text, hashtags: texts }

const brand = fc.record<BrandProfile>({
  id,
  name: text,
  description: text,
  audience: text,
  tone: text,
  sector: fc.constantFrom(...SECTORS),
  outputLanguage: text,
  businessDetails: text,
  postingSchedule: fc.option(
    fc.record({ weekdays: fc.uniqueArray(fc.nat(6)), hours: fc.nat(23), minutes: fc.nat(59) }),
  ),
  textEditedAt: timestamp,
  createdAt: timestamp,
  updatedAt: timestamp,
})

const card = fc.record<VideoCard>({
  ...contentFields,
  id,
  brandId: id,
  steps: fc.array(fc.record({ id, text, done: fc.boolean(), order: fc.nat(11) }), { maxLength: 3 }),
  spareHooks: texts,
  notes: text,
  fitDurationSec: fc.option(fc.integer({ min: 1, max: 180 })),
  status: fc.constantFrom(...CARD_STATUSES),
  archivedStage: fc.constantFrom(undefined, ...CARD_STAGES),
  favourite: fc.boolean(),
  scheduledAt: fc.option(timestamp),
  reminderOffsetMin: reminderOffset,
  reminderSetAt: fc.option(timestamp),
  shootOrder: fc.nat(50),
  shotAt: fc.option(timestamp),
  postAt: fc.option(timestamp),
  publishedAt: fc.option(timestamp),
  templateId: fc.option(text),
  source: fc.constantFrom('ai', 'manual', 'duplicate'),
  textEditedAt: timestamp,
  createdAt: timestamp,
  updatedAt: timestamp,
})

const preview = fc.record({ ...contentFields, id, steps: texts, spareHooks: texts })
const ideas = fc.array(fc.record({ id, title: text, format: text }), { maxLength: 3 })

const message = fc.record<ChatMessage>({
  id,
  brandId: id,
  role: fc.constantFrom('user', 'assistant'),
  text,
  templateId: fc.option(text),
  cardIds: fc.array(id, { maxLength: 3 }),
  cards: fc.array(preview, { maxLength: 3 }),
  ideas,
  promptId: id,
  task: fc.oneof(
    fc.constantFrom(undefined, { type: 'ideas' }),
    fc.record({ type: fc.constant('revision'), card: preview }),
    fc.record({ type: fc.constant('topics'), ideas }),
  ),
  status: fc.constantFrom('sent', 'failed'),
  options: fc.record({
    cardCount: fc.constantFrom(...CARD_COUNT_OPTIONS),
    targetDurationSec: fc.constantFrom(...DURATION_OPTIONS_SEC),
  }),
  failure: fc.constantFrom(undefined, { reason: 'timeout', isChargePossible: true }),
  createdAt: timestamp,
})

const clip = fc.record<Clip>({
  id,
  cardId: id,
  stepId: fc.option(id),
  state: fc.constant('saved'),
  isStarred: fc.boolean(),
  minTakeNumber: fc.integer({ min: 1 }),
  assetId: text,
  startBlockIndex: fc.nat(),
  endBlockIndex: fc.nat(),
  durationSec: fc.double({ min: 0.1, max: 180, noNaN: true }),
  recordedAt: timestamp,
})

const preferences = fc.record<BackupData['preferences']>({
  activeBrandId: fc.option(id),
  appearance: fc.constantFrom('system', 'light', 'dark'),
  defaultReminderOffsetMin: reminderOffset,
  teleprompter: fc.record({
    speed: fc.integer(SPEED_RANGE),
    fontSize: fc.integer(FONT_SIZE_RANGE),
    cameraFontSize: fc.integer(FONT_SIZE_RANGE),
    mirror: fc.boolean(),
    scrollMode: fc.constantFrom(...SCROLL_MODES),
    countdownSec: fc.constantFrom(...COUNTDOWN_OPTIONS_SEC),
  }),
})

function createCollectionArbitrary<T extends { id: string }>(record: fc.Arbitrary<T>) {
  return fc.uniqueArray(record, { selector: (value) => value.id, maxLength: 5 })
}

export const backupDataArbitrary = fc.record<BackupData>({
  preferences,
  brands: createCollectionArbitrary(brand),
  cards: createCollectionArbitrary(card),
  messages: createCollectionArbitrary(message),
  clips: createCollectionArbitrary(clip),
})
