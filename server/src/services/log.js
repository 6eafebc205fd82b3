import pino from 'pino';

/** Drivers attach rows and recipients to their errors, so only these parts are logged. */
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (destination = process.stderr) =>
  pino({ level: 'warn', serializers: { err } }, destination);
