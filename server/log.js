import pino from 'pino';

// Requests are logged by route pattern and errors without their details, since addresses,
// query strings and the values in a database error can all hold personal data.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: ({ name, code, stack }) => ({ name, code, stack }),
};

export const createLog = (level, destination) => pino({ level, serializers }, destination);
