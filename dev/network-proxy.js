import { once } from 'node:events';
import net from 'node:net';

import { HOST } from './environments.js';

const PROXIED_SERVICES = ['auth', 'firestore', 'functions'];

/**
 * Starts a loopback TCP proxy in front of the emulators on targetPorts.
 * Pass the returned `ports` to connectEmulators to put one device behind it.
 */
export async function startNetworkProxy(targetPorts) {
  const sockets = new Set();
  let state = 'connected';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('end', () => destination.end());
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));

    if (state === 'stalled') {
      source.pause();
    }
  }

  function acceptConnection(client, targetPort) {
    if (state === 'cut') {
      client.resetAndDestroy();
      return;
    }

    const upstream = net.connect({ host: HOST, noDelay: true, port: targetPort });

    forwardData(client, upstream);
    forwardData(upstream, client);
  }

  async function startServer(service) {
    const server = net.createServer({ noDelay: true }, (client) => acceptConnection(client, targetPorts[service]));

    await once(server.listen(0, HOST), 'listening');
    return server;
  }

  /** Drops the open connections and resets new ones, as when a phone loses its network. */
  function cutConnection() {
    state = 'cut';
    sockets.forEach((socket) => socket.destroy());
  }

  /** Accepts connections and holds their data, as on a network that never answers. */
  function stallConnection() {
    state = 'stalled';
    sockets.forEach((socket) => socket.pause());
  }

  /** Forwards again, starting with any data that a stall held. */
  function restoreConnection() {
    state = 'connected';
    sockets.forEach((socket) => socket.resume());
  }

  const servers = await Promise.all(PROXIED_SERVICES.map(startServer));
  const ports = Object.fromEntries(PROXIED_SERVICES.map((service, index) => [service, servers[index].address().port]));

  async function close() {
    cutConnection();
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
  }

  return { close, cutConnection, ports, restoreConnection, stallConnection };
}
