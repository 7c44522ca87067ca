import { serveDevBuild } from "@/dev/serveDevBuild";

/** Playwright's global setup. Its workers inherit DEV_BUILD_URL, and it calls the result at the end. */
export default async function startServer(): Promise<() => void> {
  const server = await serveDevBuild();
  process.env.DEV_BUILD_URL = server.url;
  return () => server.close();
}
