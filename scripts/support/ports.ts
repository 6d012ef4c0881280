import { createServer } from 'node:net';
import firebaseConfig from '../../firebase.dev.json';
import { ScriptError } from './lifecycle';

export const LOOPBACK_HOST = '127.0.0.1';

const { emulators } = firebaseConfig;

export const DEV_PORTS = {
  app: 8081,
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebsocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  functionsDebugger: 9230,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
};

export type Ports = typeof DEV_PORTS;

export const TEST_PORTS = offsetPorts(10_000);
export const BENCHMARK_PORTS = offsetPorts(20_000);

function offsetPorts(offset: number): Ports {
  const entries = Object.entries(DEV_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as Ports;
}

export async function assertPortsFree(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new ScriptError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}
