import type { VideoCard } from '@/domain/cards/card'
import { getHashtagKey } from '@/domain/cards/hashtags'

import { revertFields, type Versions } from './revertFields'

/** The status depends on these dates, so they are reverted together or not at all. */
const STATUS_FIELDS = [
  'status',
  'archivedStage',
  'scheduledAt',
  'reminderOffsetMin',
  'reminderSetAt',
  'shootOrder',
  'shotAt',
  'publishedAt',
] as const

/** Reverts what an action changed in a card, and keeps the edits made since. */
export function revertCard(versions: Versions<VideoCard>): VideoCard {
  const { after, current } = versions
  const isStatusEdited = STATUS_FIELDS.some((field) => current[field] !== after[field])
  const currentStatus = Object.fromEntries(STATUS_FIELDS.map((field) => [field, current[field]]))
  const steps = revertList(selectField(versions, 'steps'), (step) => step.id)
  const isRenumbered = steps.some((step, index) => step.order !== index)

  return {
    ...revertFields(versions),
    ...(isStatusEdited ? currentStatus : {}),
    steps: isRenumbered ? steps.map((step, order) => ({ ...step, order })) : steps,
    hashtags: revertList(selectField(versions, 'hashtags'), getHashtagKey),
  }
}

function selectField<Field extends keyof VideoCard>(
  { before, after, current }: Versions<VideoCard>,
  field: Field,
): Versions<VideoCard[Field]> {
  return { before: before[field], after: after[field], current: current[field] }
}

/** A list that was edited since keeps its items, and regains the removed ones at their index. */
function revertList<Item>(
  { before, after, current }: Versions<Item[]>,
  getKey: (item: Item) => string,
): Item[] {
  if (before === after) return current
  if (current === after) return before

  const presentKeys = new Set([...after, ...current].map(getKey))
  const items = [...current]
  before.forEach((item, index) => {
    if (!presentKeys.has(getKey(item))) items.splice(index, 0, item)
  })
  return items
}
