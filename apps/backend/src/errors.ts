/** A refusal that the client is told about, as `{ error: { code, message } }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const badRequest = (message: string): HttpError => new HttpError(400, 'bad_request', message);

/** Also for what does not exist, so that nobody can probe for it. */
export const forbidden = (): HttpError => new HttpError(403, 'forbidden', "You don't have access to this data.");
