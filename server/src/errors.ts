/** A fault in what an operator or author gave. Its message is all they need to see. */
export class UserError extends Error {}

/** A refused API call. Its message is shown to the learner. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} could not be found.`);
}
