import * as z from 'zod'

export const idSchema = z.uuid()

/** The output of `Date.prototype.toISOString`, so timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 })
