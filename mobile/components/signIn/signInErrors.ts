import { ZodError } from 'zod';
import { ApiError } from '@/api/client';
import { formatCount } from '@/domain/text';

export interface SignInProblem {
  /** `input`: the field is wrong. `temporary`: the same request may work if repeated. `limit`: it will not yet. */
  kind: 'input' | 'temporary' | 'limit';
  message: string;
}

export const INVALID_EMAIL: SignInProblem = { kind: 'input', message: 'Enter an email address like you@example.com.' };

const UNREACHABLE: SignInProblem = { kind: 'temporary', message: 'Couldn’t reach the server. Check your connection.' };

/** Examples: "in 12 minutes", "in 3 hours". */
function formatRetryTime({ retryAfterSeconds }: ApiError): string {
  if (retryAfterSeconds === null) return 'later';
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return `in ${minutes <= 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour')}`;
}

function describeApiError(error: ApiError): SignInProblem {
  if (error.status === null) return UNREACHABLE;
  if (error.status === 422) return INVALID_EMAIL;
  switch (error.code) {
    case 'invalid_code':
      return { kind: 'input', message: 'That code is wrong or has expired.' };
    case 'code_attempt_limit':
      return { kind: 'limit', message: 'Too many attempts with this code. Send a new one.' };
    case 'daily_attempt_limit':
      return { kind: 'limit', message: `Too many attempts today. Try again ${formatRetryTime(error)}.` };
    case 'code_request_limit':
      return { kind: 'limit', message: `Too many codes in one hour. Try again ${formatRetryTime(error)}.` };
    case 'mail_unavailable':
      return { kind: 'temporary', message: 'The server couldn’t send the email just now.' };
    default:
      return { kind: 'temporary', message: 'The server is having trouble just now.' };
  }
}

export function describeSignInError(error: Error | null): SignInProblem | null {
  if (error === null) return null;
  if (error instanceof ApiError) return describeApiError(error);
  if (error instanceof ZodError) return UNREACHABLE;
  // The server has accepted the code by now, and a code works once.
  return {
    kind: 'limit',
    message: 'Couldn’t save the sign-in on this phone. Free some storage, then send a new code.',
  };
}
