/** Dispatched in this process. The payload is a `TerminalProblem`. */
export const TERMINAL_PROBLEM_TOPIC = 'terminal-problem';

/** Why the gateway refused a message or closed a connection. docs/terminals.md describes each. */
export type TerminalProblem =
  | 'unknown_terminal'
  | 'already_registered'
  | 'wrong_auth_code'
  | 'unauthenticated'
  | 'malformed'
  | 'unsupported'
  | 'server_error'
  | 'no_carrier_key'
  | 'revoked'
  | 'replaced'
  | 'invalid_bytes'
  | 'authentication_timeout'
  | 'too_many_attempts'
  | 'too_many_unauthenticated'
  | 'too_many_connections'
  | 'idle_timeout'
  | 'unread_replies';
