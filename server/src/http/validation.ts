import {Refusal, checkInput} from '@plumbline/core';
import type {z} from 'zod';
import type {Api} from '../services';

export const MAX_BODY_BYTES = 256 * 1024;
const MAX_BODY_DEPTH = 8;

function nestsPast(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  return depth === 0 || Object.values(value).some(member => nestsPast(member, depth - 1));
}

/** Checks requests with their routes' zod schemas, and strips answers down to theirs. */
export function validateWithZod(api: Api): void {
  api.addHook('preValidation', (request, _, done) => {
    done(
      nestsPast(request.body, MAX_BODY_DEPTH)
        ? new Refusal('invalid', {body: 'too_deep'})
        : undefined,
    );
  });
  api.setValidatorCompiler<z.ZodType>(({schema}) => (input: unknown) => {
    const checked = checkInput(schema, input);
    return checked.problems ? {error: new Refusal('invalid', checked.problems)} : checked;
  });
  api.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      (answer: unknown) =>
        JSON.stringify(schema.parse(answer)),
  );
}
