import { removeLabel, type Entry } from './entry'

const INTRODUCTION_PATTERN =
  /\bhere(?:['’]s| is| are)\b|aquí tienes|\becco\b|aqui est|hier (?:ist|sind)|\bvoici\b|[下以][面下]是/i
const OFFER_PATTERN =
  /\b(?:would you like|want me to|do you want|shall I|if you(?: want|['’]d like)|let me know|I can)\b|^(?:want|need)\b|quieres|\bvuoi\b|\bquer\b|möchtest|soll ich|veux-tu|voulez-vous|需要我/i
/** Words with which an assistant refers to what it wrote. */
const DELIVERABLE_PATTERN =
  /\b(?:s[ck]ript|reel|tiktok|shorts|caption|hook|shot list|versi[oó]n|variation|adapt|guion|copione|roteiro|versão)|脚本|版本/i

/** Makes notes of a chat assistant's first and last line, so that they are not spoken or posted. */
export function markAssistantRemarks(entries: Entry[]): Entry[] {
  const [first] = entries
  const last = entries.at(-1)
  const hasIntroduction =
    first?.role === 'text' &&
    INTRODUCTION_PATTERN.test(first.text) &&
    DELIVERABLE_PATTERN.test(first.text)
  const hasOffer =
    last?.role === 'text' &&
    last.startsParagraph &&
    entries.at(-2)?.text !== '' &&
    OFFER_PATTERN.test(last.text) &&
    (hasIntroduction || DELIVERABLE_PATTERN.test(last.text))

  return entries.map((entry) => {
    const isRemark = (entry === first && hasIntroduction) || (entry === last && hasOffer)
    return isRemark ? removeLabel(entry, 'note') : entry
  })
}
