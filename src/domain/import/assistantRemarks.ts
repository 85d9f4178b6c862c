import { removeListMarker } from '@/domain/pastedText'

import { hasRole, removeLabel, type Entry } from './entry'
import { splitTrailingHashtags } from './trailingHashtags'

const INTRODUCTION_PATTERN =
  /\bhere(?:['’]s| is| are)\b|aquí tienes|\becco\b|aqui est|hier (?:ist|sind)|\bvoici\b|[下以][面下]是/i
const OFFER_PATTERN =
  /\b(?:would you like|want me to|do you want|shall I|if you(?: want|['’]d like)|let me know|I can|hope th\w+|feel free|good luck)\b|^(?:want|need)\b|quieres|\bvuoi\b|\bquer\b|möchtest|soll ich|veux-tu|voulez-vous|souhaite|需要我|希望/i
/** Words with which an assistant refers to what it wrote. */
const DELIVERABLE_PATTERN =
  /\b(?:s[ck]ript|reel|tiktok|shorts|caption|hook|shot list|versi[oó]n|variation|adapt|guion|copione|roteiro|versão)|脚本|版本/i

/** Makes notes of a chat assistant's first line and last paragraph, which are not part of a video. */
export function markAssistantRemarks(entries: Entry[]): Entry[] {
  const hasIntroduction = startsWithIntroduction(entries)
  const closingIndex = findClosingRemarkIndex(entries, hasIntroduction) ?? entries.length
  return entries.map((entry, index) => {
    const isRemark = (index === 0 && hasIntroduction) || index >= closingIndex
    return isRemark ? removeLabel(entry, 'note') : entry
  })
}

function startsWithIntroduction([first, second]: Entry[]): boolean {
  if (first?.role !== 'text' || !INTRODUCTION_PATTERN.test(first.text)) return false
  return hasRole(second, 'title', 'heading', 'rule') || DELIVERABLE_PATTERN.test(first.text)
}

function findClosingRemarkIndex(entries: Entry[], hasIntroduction: boolean): number | null {
  // The list below "Would you like me to:" belongs to that line.
  const index = entries.findLastIndex(
    ({ startsParagraph, text }) => startsParagraph && removeListMarker(text) === text,
  )
  const lines = entries.slice(index)
  const previousText = entries[index - 1]?.text ?? ''
  if (previousText === '' || lines.some((line) => line.role !== 'text')) return null

  const text = lines.map((line) => line.text).join('\n')
  const isOffer = OFFER_PATTERN.test(text)
  const isAfterHashtags = splitTrailingHashtags(previousText).hashtags.length > 0
  const isRemark = hasIntroduction
    ? isOffer || isAfterHashtags
    : isOffer && (isAfterHashtags || DELIVERABLE_PATTERN.test(text))
  return isRemark ? index : null
}
