import { type DestinationStream, type Logger, pino } from 'pino';
import type { Settings } from '../settings/settings.ts';

// An error's message and fields can quote a row or a mail address. Its kind, code and place cannot.
function withoutData(error: NodeJS.ErrnoException & { constraint?: string; routine?: string }): object {
  const { name, message, code, constraint, routine, stack } = error;
  const frames = stack?.replace(message, '').split('\n').slice(1);
  return { name, code, constraint, routine, frames: frames?.map((frame) => frame.trim()) };
}

/** A log that holds no token, code, phone number, address or position. */
export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: withoutData,
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        res: (reply) => ({ status: reply.statusCode }),
      },
    },
    destination,
  );
}
