import { once } from 'node:events';
import net from 'node:net';

import { HOST } from '../../../dev/environments';
import { startNetworkProxy } from '../../../dev/network-proxy';

let echoServer;
let proxy;

async function sendText(port, text) {
  const socket = net.connect(port, HOST);

  socket.write(text);

  const [reply] = await once(socket, 'data');

  socket.destroy();
  return reply.toString();
}

beforeEach(async () => {
  echoServer = net.createServer((socket) => socket.pipe(socket));
  await once(echoServer.listen(0, HOST), 'listening');

  const { port } = echoServer.address();

  proxy = await startNetworkProxy({ auth: port, firestore: port, functions: port });
});

afterEach(async () => {
  await proxy.close();
  echoServer.close();
});

test('forwards data in both directions', async () => {
  await expect(sendText(proxy.ports.firestore, 'ping')).resolves.toBe('ping');
});

test('a cut closes an open connection', async () => {
  const socket = net.connect(proxy.ports.firestore, HOST).resume();

  await once(echoServer, 'connection');
  proxy.cutConnection();
  await once(socket, 'close');

  expect(socket.readyState).toBe('closed');
});

test('a cut resets a new connection', async () => {
  proxy.cutConnection();

  await expect(sendText(proxy.ports.auth, 'ping')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('accepts connections again after a cut is restored', async () => {
  proxy.cutConnection();
  proxy.restoreConnection();

  await expect(sendText(proxy.ports.auth, 'ping')).resolves.toBe('ping');
});

test('a stall holds data until it is restored', async () => {
  proxy.stallConnection();

  const stalledReply = sendText(proxy.ports.functions, 'stalled');

  await once(echoServer, 'connection');

  const firstReply = await Promise.race([stalledReply, sendText(echoServer.address().port, 'direct')]);

  proxy.restoreConnection();

  expect([firstReply, await stalledReply]).toEqual(['direct', 'stalled']);
});
