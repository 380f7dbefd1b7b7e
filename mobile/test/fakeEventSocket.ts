import type { EventSocket } from '@/api/client';
import type { FakeAccount } from './fakeAccount';

const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;
const POLICY_VIOLATION = 1008;

interface FakeSocketHost {
  isReachable(): boolean;
  findAccount(token: string): FakeAccount | undefined;
}

/** The client's end of `/sync/events`. Events arrive asynchronously, as on a real socket. */
export function openFakeEventSocket({ isReachable, findAccount }: FakeSocketHost): EventSocket {
  let token = '';
  let account: FakeAccount | undefined;
  let isClosed = false;

  function closeWithCode(code: number) {
    if (isClosed) return;
    isClosed = true;
    account?.changeListeners.delete(notifyClient);
    void Promise.resolve().then(() => socket.onclose?.({ code } as CloseEvent));
  }

  function deliverEvent(callHandler: () => void) {
    void Promise.resolve().then(() => {
      if (!isReachable()) closeWithCode(ABNORMAL_CLOSURE);
      if (!isClosed) callHandler();
    });
  }

  function notifyClient() {
    deliverEvent(() => {
      if (findAccount(token)) socket.onmessage?.({ data: '{"type":"changed"}' } as MessageEvent);
      else closeWithCode(POLICY_VIOLATION);
    });
  }

  const socket = {
    send(message: string) {
      token = JSON.parse(message).token;
      account = findAccount(token);
      account?.changeListeners.add(notifyClient);
      notifyClient();
    },
    close: () => closeWithCode(NORMAL_CLOSURE),
  } as WebSocket;
  deliverEvent(() => socket.onopen?.({} as Event));
  return socket;
}
