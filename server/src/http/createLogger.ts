import { pino, type DestinationStream, type Logger } from 'pino';

/** The serializers keep only listed properties, because the others can hold tokens and users' text. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: { method: string; url: string }) => ({
          method: request.method,
          path: request.url.split('?')[0],
        }),
        err: (error: Error) => ({
          type: error.name,
          message: error.message,
          stack: error.stack,
        }),
      },
    },
    destination,
  );
}
