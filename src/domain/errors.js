/** A refusal or failure. The UI translates `errors.<code>`, interpolating `details`. */
export class AppError extends Error {
  constructor(code, message, { details = {}, status = null, cause } = {}) {
    super(message, { cause });
    this.name = "AppError";
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

export function isConnectionError(error) {
  return error?.code === "network_error" || error?.code === "timeout";
}
