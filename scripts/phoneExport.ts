// Reads the output of `npm run export:phone`.
import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const EXPORT_DIRECTORY = path.join(__dirname, "../dist/phone");

type PhonePlatform = "android" | "ios";

/** Paths are relative to the export directory. */
interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function resolveExportedFile(relativePath: string): string {
  const filePath = path.join(EXPORT_DIRECTORY, relativePath);
  if (!existsSync(filePath)) throw new Error(`${filePath} is missing. Run "npm run export:phone".`);
  return filePath;
}

function readPlatformFiles(platform: PhonePlatform): PlatformFiles {
  const metadata = JSON.parse(readFileSync(resolveExportedFile("metadata.json"), "utf8"));
  return metadata.fileMetadata[platform];
}

function getFileSize(relativePath: string): number {
  return statSync(resolveExportedFile(relativePath)).size;
}

/** Returns each bundled module's path from the project root, such as "/src/AppRoot.tsx". */
export function listBundledModules(platform: PhonePlatform): string[] {
  const sourceMapPath = resolveExportedFile(`${readPlatformFiles(platform).bundle}.map`);
  return JSON.parse(readFileSync(sourceMapPath, "utf8")).sources;
}

export function measureAndroidExport(): { bytecodeBytes: number; assetBytes: number } {
  const { bundle, assets } = readPlatformFiles("android");
  return {
    bytecodeBytes: getFileSize(bundle),
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
  };
}
