import pino from 'pino';

// SQLSTATE class 22 is a value that the database cannot take, and its message quotes that value.
const quotesInput = ({ name, code }) => /^22...$/.test(code) || name === 'SyntaxError';

// Requests are logged by route pattern and errors without their details, since addresses,
// query strings and the values in a database error can all hold personal data.
const serializers = {
  req: (request) => request && { method: request.method, route: request.routeOptions?.url },
  res: (reply) => ({ status: reply.statusCode }),
  err: (error) => ({
    name: error.name,
    code: error.code,
    stack: quotesInput(error) ? error.stack?.replace(error.message, '') : error.stack,
  }),
};

export const createLog = (level, destination) => pino({ level, serializers }, destination);
