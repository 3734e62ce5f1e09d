import {z} from 'zod';

const REFUSALS = {
  invalid: [400, 'Some fields are not valid'],
  wrong_code: [400, 'That code is wrong or has expired'],
  wrong_password: [400, 'Wrong password'],
  unauthenticated: [401, 'Sign in again'],
  wrong_credentials: [401, 'Wrong email or password'],
  deactivated: [401, 'This account has been deactivated'],
  not_allowed: [403, 'Not allowed'],
  not_found: [404, 'Not found'],
  conflict: [409, 'That conflicts with what is stored'],
  email_taken: [409, 'That email already has an account'],
  already_in_facility: [409, 'You already belong to a facility'],
  successor_needed: [409, 'Name the next admin first'],
  class_closed: [409, 'Class closed'],
  gone: [410, 'That record has been deleted'],
  too_large: [413, 'That is too large'],
  unsupported_file: [415, 'That kind of content is not supported'],
  too_many_attempts: [429, 'Too many attempts. Try again later'],
  server_error: [500, 'The server could not finish the request'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** What is wrong with each field, as short codes that forms translate: `{name: 'required'}`. */
export type FieldProblems = Record<string, string>;

export const errorBodySchema = z.object({
  error: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A request that a rule turns down. Rules throw it; the server answers with its status and body. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly fields: FieldProblems;

  constructor(code: RefusalCode, fields: FieldProblems = {}) {
    const [status, message] = REFUSALS[code];
    const names = Object.keys(fields).join(', ');
    super(code === 'invalid' && names ? `${message}: ${names}` : message);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  get body(): ErrorBody {
    return {error: this.code, message: this.message, fields: this.fields};
  }
}

function problemOf(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return issue.message;
  if (issue.input == null || issue.input === '' || issue.input === false) return 'required';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'too_short' : 'too_small';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_big';
  return 'invalid';
}

const MAX_NAMED_FIELDS = 20;

export type Checked<T> = {value: T; problems?: undefined} | {problems: FieldProblems};

/** Checks input the same way for a form and for a route. */
export function checkInput<T>(schema: z.ZodType<T>, input: unknown): Checked<T> {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) return {value: result.data};
  const problems = result.error.issues.flatMap((issue): [string, string][] =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map(key => [[...issue.path, key.slice(0, 60)].join('.'), 'unknown'])
      : [[issue.path.join('.') || 'body', problemOf(issue)]],
  );
  // Reversed, so that each field keeps its first problem.
  return {problems: Object.fromEntries(problems.slice(0, MAX_NAMED_FIELDS).reverse())};
}

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const checked = checkInput(schema, input);
  if (checked.problems) throw new Refusal('invalid', checked.problems);
  return checked.value;
}
