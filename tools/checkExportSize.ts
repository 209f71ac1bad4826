// Checks the output of `npm run export:native` against the size limits. Usage: tsx tools/checkExportSize.ts [directory]
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 5.5;
const MAX_ASSET_MEGABYTES = 18;
const PLATFORMS = ['ios', 'android'];

type ExportMetadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> };

const exportDirectory = process.argv[2] ?? 'dist';

function checkSize(label: string, filePaths: string[], maxMegabytes: number): void {
  const byteCount = [...new Set(filePaths)].reduce(
    (total, filePath) => total + statSync(path.join(exportDirectory, filePath)).size,
    0,
  );
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  const isWithinLimit = megabytes <= maxMegabytes;
  console.log(
    `${label}: ${megabytes.toFixed(2)} MB, ${isWithinLimit ? 'within' : 'OVER'} the limit of ${maxMegabytes} MB`,
  );
  if (!isWithinLimit) process.exitCode = 1;
}

const metadataPath = path.join(exportDirectory, 'metadata.json');
const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));

for (const platform of PLATFORMS) {
  const files = fileMetadata[platform];
  if (!files) throw new Error(`${metadataPath} lists no export for ${platform}`);
  // An export with --no-bytecode contains JavaScript instead.
  const bundleFormat = files.bundle.endsWith('.hbc') ? 'bytecode' : 'JavaScript';
  checkSize(`${platform} ${bundleFormat}`, [files.bundle], MAX_BUNDLE_MEGABYTES);
  checkSize(
    `${platform} assets`,
    files.assets.map((asset) => asset.path),
    MAX_ASSET_MEGABYTES,
  );
}
