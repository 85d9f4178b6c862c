import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { estimateSpeechDurationSec, sumDirectionDurationsSec } from '@/domain/script/speechDuration'
import { getTextOffset, getTextPosition, joinBlocks } from '@/domain/teleprompter/blockText'
import { splitScriptBlocks } from '@/domain/teleprompter/scriptBlocks'
import { createScriptFollower, type ScriptFollower } from '@/domain/voice/createScriptFollower'
import { addPassage, EMPTY_PACE_SAMPLE, getMeasuredDurationSec } from '@/domain/voice/pace'
import { useServices } from '@/services/ServicesContext'

import { listenWithRestarts, type ListeningFailure } from './listenWithRestarts'

/** The last word can go unrecognised, so a silence this close to the end completes the script. */
const LAST_WORD_SEC = 1
const LAST_WORD_TIMEOUT_MS = 3000

interface VoiceFollowingOptions {
  spokenText: string
  /** The hook listens while this is not null. */
  locale: string | null
  onFailure: (failure: ListeningFailure) => void
}

interface VoiceFollowing {
  /** The scroll position up to which the speaker has read. */
  spokenPosition: number
  /** The time of the whole script at the speaker's pace, once it has been read to its end. */
  measuredDurationSec: number | null
  moveTo: (position: number) => void
}

/** The latest advance of the speaker. `timeMs` is null when the next passage cannot be timed. */
interface Checkpoint {
  position: number
  timeMs: number | null
}

export function useVoiceFollowing({
  spokenText,
  locale,
  onFailure,
}: VoiceFollowingOptions): VoiceFollowing {
  const { speechRecognition } = useServices()
  const [spokenPosition, setSpokenPosition] = useState(0)
  const [paceSample, setPaceSample] = useState(EMPTY_PACE_SAMPLE)
  const followerRef = useRef<ScriptFollower>(null)
  // Several results can arrive between two renders, so they cannot read `spokenPosition`.
  const checkpointRef = useRef<Checkpoint>({ position: 0, timeMs: null })
  const blocks = splitScriptBlocks(spokenText)
  const script = joinBlocks(blocks)
  const hasEnded = spokenPosition >= blocks.length
  const activeLocale = hasEnded ? null : locale

  const getSpokenOffset = useEffectEvent(() =>
    getTextOffset(checkpointRef.current.position, blocks),
  )
  const handleFailure = useEffectEvent(onFailure)

  const advanceTo = useEffectEvent((offset: number) => {
    const previousOffset = getSpokenOffset()
    if (offset === previousOffset) return

    const passage = script.slice(previousOffset, offset)
    const { timeMs } = checkpointRef.current
    const nowMs = Date.now()
    if (timeMs !== null) {
      setPaceSample((sample) => addPassage(sample, passage, (nowMs - timeMs) / 1000))
    }
    const position = getTextPosition(offset, blocks)
    // The speaker acts on a direction before the next word, which says nothing about their pace.
    const hasDirection = sumDirectionDurationsSec(passage) > 0
    checkpointRef.current = { position, timeMs: hasDirection ? null : nowMs }
    setSpokenPosition(position)
  })

  const completeIfAtLastWord = useEffectEvent(() => {
    const unreadText = script.slice(getSpokenOffset())
    if (estimateSpeechDurationSec(unreadText) <= LAST_WORD_SEC) setSpokenPosition(blocks.length)
  })

  useEffect(() => {
    if (activeLocale === null) return undefined
    const follower = createScriptFollower({ script, locale: activeLocale })
    follower.moveTo(getSpokenOffset())
    followerRef.current = follower
    checkpointRef.current.timeMs = null
    return listenWithRestarts(speechRecognition, {
      locale: activeLocale,
      getExpectedText: () => script.slice(getSpokenOffset()),
      onResult: (result) => advanceTo(follower.handleResult(result)),
      onFailure: (failure) => handleFailure(failure),
    })
  }, [activeLocale, script, speechRecognition])

  useEffect(() => {
    const isBetweenSentences = Number.isInteger(spokenPosition)
    if (activeLocale === null || isBetweenSentences) return undefined
    const timer = setTimeout(() => completeIfAtLastWord(), LAST_WORD_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [activeLocale, spokenPosition])

  function moveTo(position: number): void {
    followerRef.current?.moveTo(getTextOffset(position, blocks))
    checkpointRef.current = { position, timeMs: null }
    setSpokenPosition(position)
    if (position === 0) setPaceSample(EMPTY_PACE_SAMPLE)
  }

  return {
    spokenPosition,
    measuredDurationSec: hasEnded ? getMeasuredDurationSec(paceSample, script) : null,
    moveTo,
  }
}
