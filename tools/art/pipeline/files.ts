import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Writes `data` to `relativePath` under the project directory, creating parent directories. */
export async function writeProjectFile(relativePath: string, data: Buffer | string): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

export async function writePreview(name: string, png: Buffer): Promise<void> {
  const relativePath = `tools/art/previews/${name}.png`;
  await writeProjectFile(relativePath, png);
  console.log(`  preview: ${relativePath}`);
}
