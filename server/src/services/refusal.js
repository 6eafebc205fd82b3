import { problem } from '#rules/problems.js';

/** A request that the rules turn down. It rolls back its transaction and reaches the user. */
export class Refusal extends Error {
  /** `fields` maps each input field at fault to its own problem. */
  constructor(reason, fields) {
    super(reason.code);
    this.problem = reason;
    this.fields = fields;
  }
}

/** Stops the request if a rule found a problem, and lays it at `field` if one is named. */
export function enforce(reason, field) {
  if (reason) throw new Refusal(reason, field && { [field]: reason });
}

export const refuse = (code, params) => enforce(problem(code, params));

export const found = (record) => record ?? refuse('not_found');
