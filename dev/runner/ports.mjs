import net from 'node:net';

import { HOST } from '../environments.js';
import { waitUntil } from './wait-until.mjs';

const isPortInUse = (port) =>
  new Promise((resolve) => {
    const socket = net.connect(port, HOST, () => {
      socket.destroy();
      resolve(true);
    });

    socket.on('error', () => resolve(false));
  });

export async function assertPortsAreFree({ name, ports }) {
  for (const [service, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} (${service}, "${name}" environment) is in use. ` +
          `Stop the earlier run, or the process that "lsof -i :${port}" names.`,
      );
    }
  }
}

export const waitForPort = (port) => waitUntil(() => isPortInUse(port), `a server on port ${port}`);
