import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

export interface DevBuildServer {
  url: string;
  close(): void;
}

/** Serves the output of `npm run export:dev` on a free loopback port. */
export async function serveDevBuild(): Promise<DevBuildServer> {
  const server = createServer(sirv("dev/dist", { single: true, dotfiles: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
