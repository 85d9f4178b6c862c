import { pino } from 'pino'

/** Unlike the production logger, it omits successful requests and keeps error messages. */
export const devLogger = pino({ level: 'warn' })
