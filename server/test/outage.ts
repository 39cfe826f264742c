import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll } from 'vitest';

const relays = [];
afterAll(() => relays.forEach((relay) => relay.close()));

/** A relay to the test database, so that one server can lose it while other tests carry on. */
export async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const dropAll = () => sockets.forEach((socket) => socket.destroy());
  const link = { url: '', dropsAt: undefined, isDown: false, dropAll };

  const relay = createServer((near) => {
    if (link.isDown) return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => to.destroy());
      from.on('data', (bytes) =>
        link.dropsAt && bytes.includes(link.dropsAt) ? from.destroy() : to.write(bytes),
      );
    }
  });
  relays.push(relay);
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  link.url = url.href;
  return link;
}
