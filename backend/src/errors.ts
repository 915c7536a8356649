import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {STATUS_BY_ERROR_CODE, type ErrorCode} from '@api/protocol';

/** `message` is sent and may be logged, so it never holds receipt data. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export const parseRequest = <Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output => {
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(({path, message}) =>
      [...path, message].join(': '),
    );
    throw new ApiError('invalidRequest', messages.join('; '));
  }
  return result.data;
};

const convertToApiError = (
  error: FastifyError,
  request: FastifyRequest,
): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    return new ApiError(
      'bodyTooLarge',
      `The request body exceeds ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (statusCode === 415) {
    return new ApiError(
      'unsupportedMediaType',
      'This route does not accept the Content-Type of the request.',
    );
  }
  if (statusCode < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  // The error's other properties may hold the request body.
  request.log.error({stack: error.stack}, 'Unhandled error');
  return new ApiError('internalError', 'Internal server error.');
};

export const sendError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const {code, message} = convertToApiError(error, request);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status === 503) {
    request.log.warn({code}, message);
  }
  reply.status(status).send({code, message});
};
