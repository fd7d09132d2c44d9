import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Fault } from '../crm/installFaultInjector.ts';
import type {
  ClockMessage,
  ServerMessage,
  StartMessage,
} from './serverMessages.ts';

export interface ServerProcess {
  apiUrl: string;
  setClock(message: ClockMessage): void;
  /** Sends SIGKILL, so no request or job in progress is finished. */
  kill(): Promise<void>;
}

export async function startServerProcess(
  startMessage: StartMessage,
  onFault: (fault: Fault) => void,
): Promise<ServerProcess> {
  const child = fork(new URL('./serverMain.ts', import.meta.url));
  const exit = once(child, 'exit');
  child.send(startMessage);

  const apiUrl = await new Promise<string>((resolve, reject) => {
    child.on('message', (message: ServerMessage) =>
      'apiUrl' in message ? resolve(message.apiUrl) : onFault(message.fault),
    );
    child.once('exit', exitCode =>
      reject(
        new Error(
          `The server process ended with exitCode ${exitCode} before listening`,
        ),
      ),
    );
  });
  return {
    apiUrl,
    setClock: message => child.send(message),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
