import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

/** A TCP relay to the test server. Stopped, it refuses connections as a stopped server does. */
export async function startServerLink(serverUrl: string) {
  const { hostname, port: serverPort } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(serverPort), hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, hostname), "listening");
  const { port } = relay.address() as AddressInfo;
  return {
    url: `http://${hostname}:${port}`,
    restart: () => once(relay.listen(port, hostname), "listening"),
    async stop() {
      relay.close();
      for (const socket of sockets) socket.destroy();
      await once(relay, "close");
    },
  };
}
