import { toNestErrors } from '@hookform/resolvers'
import type { FieldError, FieldValues, Resolver } from 'react-hook-form'
import type { ZodType } from 'zod'

/**
 * Returns a `resolver` for `useForm` that reports the first issue of each field. Metro resolves
 * `@hookform/resolvers/zod` to CommonJS, which would bundle a second copy of react-hook-form.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values)
    if (result.success) return { values: result.data, errors: {} }

    const errorsByPath: Record<string, FieldError> = {}
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message }
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) }
  }
}
