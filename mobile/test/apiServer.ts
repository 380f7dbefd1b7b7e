import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import which from 'which';

const BACKEND_DIRECTORY = path.join(__dirname, '../../backend');
const LISTENING_PATTERN = /Uvicorn running on (\S+)/;

export interface ApiServer {
  url: string;
  fetchLatestCode(email: string): Promise<string>;
  /** Resolves when the process has dropped its database and exited. */
  stopServer(): Promise<void>;
}

/** Starts the real API on a free loopback port, with a temporary database on the server at `DATABASE_URL`. */
export async function startApiServer(): Promise<ApiServer> {
  const serverProcess = spawn(which.sync('poetry'), ['run', 'python', '-m', 'dev', '--temporary-database'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closeEvent = once(serverProcess, 'close');

  const url = await new Promise<string>((resolve, reject) => {
    const logLines: string[] = [];
    createInterface(serverProcess.stderr).on('line', (line) => {
      logLines.push(line);
      const match = LISTENING_PATTERN.exec(line);
      if (match) resolve(match[1]);
    });
    closeEvent.then(() => reject(new Error(`the API exited before listening:\n${logLines.join('\n')}`)), reject);
  });

  return {
    url,
    async fetchLatestCode(email) {
      const response = await fetch(`${url}/dev/mailbox?email=${encodeURIComponent(email)}`);
      return (await response.json()).code;
    },
    async stopServer() {
      serverProcess.kill('SIGTERM');
      await closeEvent;
    },
  };
}
