export { Countdown } from './Countdown'
export { ScrollingScript } from './ScrollingScript'
export { useRemainingSec } from './useRemainingSec'
export { useScriptScroll, type ScriptScroll } from './useScriptScroll'
