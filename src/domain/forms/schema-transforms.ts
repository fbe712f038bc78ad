import { dequal as isDeepEqual } from 'dequal/lite';
import * as z from 'zod';
import type { ParseResult } from '../quantities/parse-result';

/** Returns the value of `result`, or adds its message to the enclosing transform's `context`. */
export function unwrapParseResult<T>(result: ParseResult<T>, context: z.RefinementCtx): T {
  if (result.isValid) return result.value;
  context.addIssue(result.message);
  return z.NEVER;
}

/** Parses `input` with `schema`, and forwards its error messages to the enclosing transform's `context`. */
export function parseWithinTransform<T>(schema: z.ZodType<T>, input: unknown, context: z.RefinementCtx): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  for (const { message } of result.error.issues) context.addIssue(message);
  return z.NEVER;
}

/**
 * Yields `storedValue` unparsed while the input equals `initialInput`. The input may show that value rounded, and an
 * imported value may break the rules of `schema`.
 */
export function preserveUnedited<Value, Input>(
  schema: z.ZodType<Value, Input>,
  initialInput: Input | undefined,
  storedValue: Value | undefined,
): z.ZodType<Value, Input> {
  if (storedValue === undefined) return schema;
  return z
    .custom<Input>()
    .transform((input, context) =>
      isDeepEqual(input, initialInput) ? storedValue : parseWithinTransform(schema, input, context),
    );
}
