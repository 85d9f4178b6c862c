import * as z from 'zod'

import { timestampSchema } from '@/domain/fields'

import type { Backup } from './backup'

/** Identifies a backup file whose restore has started, and whose records are not all in storage. */
export const incompleteRestoreSchema = z.object({
  exportedAt: timestampSchema,
  partNumber: z.int().optional(),
})

export type IncompleteRestore = z.infer<typeof incompleteRestoreSchema>

export function createIncompleteRestore({ exportedAt, part }: Backup): IncompleteRestore {
  return { exportedAt, partNumber: part?.number }
}

export function isRestoreOf(restore: IncompleteRestore, { exportedAt, part }: Backup): boolean {
  return restore.exportedAt === exportedAt && restore.partNumber === part?.number
}
