import { useState } from 'react'

import { useScriptScroll, type ScriptScroll } from '@/components/teleprompter'
import { useInterruption } from '@/features/shoot'

interface PlaybackOptions {
  spokenText: string
  durationSec: number
  countdownSec: number
}

export interface Playback {
  scroll: ScriptScroll
  status: 'paused' | 'countdown' | 'playing' | 'ended'
  play: () => void
  pause: () => void
  /** Pauses, or else plays. Only a start from the top counts down. */
  togglePlayback: () => void
  /** Returns to the top and pauses. */
  rewind: () => void
  /** Returns to the top and plays again. */
  restart: () => void
}

export function usePlayback({ spokenText, durationSec, countdownSec }: PlaybackOptions): Playback {
  const [status, setStatus] = useState<'paused' | 'countdown' | 'playing'>('paused')
  const scroll = useScriptScroll({ spokenText, durationSec, isPlaying: status === 'playing' })

  function play(): void {
    setStatus('playing')
  }

  function pause(): void {
    setStatus('paused')
  }

  function rewind(): void {
    scroll.scrollToBlock(0)
    pause()
  }

  function restart(): void {
    scroll.scrollToBlock(0)
    setStatus(countdownSec > 0 ? 'countdown' : 'playing')
  }

  function togglePlayback(): void {
    if (status !== 'paused' || scroll.isAtEnd) pause()
    else if (scroll.position.get() === 0) restart()
    else play()
  }

  useInterruption(pause)

  return {
    scroll,
    status: scroll.isAtEnd ? 'ended' : status,
    play,
    pause,
    togglePlayback,
    rewind,
    restart,
  }
}
