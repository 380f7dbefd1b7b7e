import type { ApiClient, EventSocket } from '@/api/client';
import type { RandomSource } from '@/services/randomSource';
import { calculateRetryDelay } from './backoff';

/** The WebSocket close code with which the server refuses a token. */
const POLICY_VIOLATION = 1008;

export interface ChangeEventOptions {
  api: Pick<ApiClient, 'openEventSocket'>;
  token: string;
  randomSource: RandomSource;
}

/**
 * Calls `requestSync` for each message of the server, which sends one on connecting and one after each change.
 * Reconnects until the returned function is called.
 */
export function subscribeToChanges(
  { api, token, randomSource }: ChangeEventOptions,
  requestSync: () => void,
): () => void {
  let socket: EventSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = api.openEventSocket();
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      requestSync();
    };
    socket.onclose = ({ code }) => {
      // A slow first message gets the same code, so only the sync's own 401 signs the app out.
      if (code === POLICY_VIOLATION) requestSync();
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, calculateRetryDelay(failureCount, randomSource));
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
