/**
 * Says why by code alone: the gateway's own words may hold the recipient, code or password. It is
 * `final` only if this recipient is refused for good. Anything else is the gateway's fault.
 */
export class SendError extends Error {
  constructor(code, { final = false } = {}) {
    super(`Sending failed: ${code}`);
    this.code = code;
    this.final = final;
  }
}
