import { useEffect, useEffectEvent, useState } from 'react'

import { useScriptScroll, type ScriptScroll } from '@/components/teleprompter'
import { useInterruption } from '@/features/shoot'

import type { ListeningFailure } from './voice/listenWithRestarts'
import { useVoiceFollowing } from './voice/useVoiceFollowing'
import type { VoiceMode } from './voice/useVoiceMode'

interface PlaybackOptions {
  spokenText: string
  durationSec: number
  countdownSec: number
  fontSize: number
  voiceMode: VoiceMode
}

export interface Playback {
  scroll: ScriptScroll
  status: 'paused' | 'countdown' | 'playing' | 'ended'
  isListening: boolean
  /** The position up to which the text is dimmed. */
  spokenPosition: number
  /** The speaker's time, after a read-through with Follow my voice. */
  measuredDurationSec: number | null
  play: () => void
  pause: () => void
  /** Pauses, or else plays. Only a start from the top at a fixed speed counts down. */
  togglePlayback: () => void
  /** Returns to the top and pauses. */
  rewind: () => void
  /** Returns to the top and plays again. */
  restart: () => void
}

export function usePlayback({
  spokenText,
  durationSec,
  countdownSec,
  fontSize,
  voiceMode,
}: PlaybackOptions): Playback {
  const [status, setStatus] = useState<'paused' | 'countdown' | 'playing'>('paused')
  const isVoiceMode = voiceMode.scrollMode === 'voice'
  const locale = status === 'playing' ? voiceMode.locale : null

  function pause(): void {
    setStatus('paused')
  }

  function handleVoiceFailure(reason: ListeningFailure): void {
    // A recogniser stops in the middle of a take, so the script keeps moving.
    if (reason !== 'stopped') pause()
    voiceMode.reportFailure({ reason })
  }

  const voice = useVoiceFollowing({ spokenText, locale, onFailure: handleVoiceFailure })
  const scroll = useScriptScroll({
    spokenText,
    durationSec,
    isPlaying: status === 'playing' && !isVoiceMode,
    targetPosition: locale === null ? undefined : voice.spokenPosition,
    fontSize,
    onSeek: voice.moveTo,
  })

  // Neither a fixed speed nor an interrupted fling calls `onSeek`.
  function followFromReadingLine(): void {
    const position = scroll.position.get()
    // Within one sentence, `spokenPosition` is more exact than the reading line.
    if (Math.floor(position) !== Math.floor(voice.spokenPosition)) voice.moveTo(position)
  }

  const handleVoiceModeStart = useEffectEvent(followFromReadingLine)
  useEffect(() => {
    if (isVoiceMode) handleVoiceModeStart()
  }, [isVoiceMode])

  function play(): void {
    followFromReadingLine()
    setStatus('playing')
  }

  function rewind(): void {
    scroll.scrollToBlock(0)
    pause()
  }

  function restart(): void {
    scroll.scrollToBlock(0)
    setStatus(countdownSec > 0 && !isVoiceMode ? 'countdown' : 'playing')
  }

  function togglePlayback(): void {
    if (status !== 'paused' || scroll.isAtEnd) {
      pause()
      return
    }
    voiceMode.dismissFailure()
    if (scroll.position.get() === 0) restart()
    else play()
  }

  useInterruption(pause)

  return {
    scroll,
    status: scroll.isAtEnd ? 'ended' : status,
    isListening: locale !== null && !scroll.isAtEnd,
    spokenPosition: isVoiceMode ? voice.spokenPosition : 0,
    measuredDurationSec: voice.measuredDurationSec,
    play,
    pause,
    togglePlayback,
    rewind,
    restart,
  }
}
