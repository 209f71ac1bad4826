import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ComponentType } from 'react';
import type { Area } from '../scenery';
import { PROJECT_DIRECTORY } from './files';

interface Illustration {
  Picture: ComponentType;
  area: Area;
}

const ILLUSTRATION_DIRECTORY = path.join(PROJECT_DIRECTORY, 'tools/art/illustrations');

export function listIllustrationNames(): string[] {
  return readdirSync(ILLUSTRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.tsx'))
    .map((fileName) => path.basename(fileName, '.tsx'))
    .sort();
}

export async function loadIllustration(name: string): Promise<Illustration> {
  const illustration: Illustration = await import(pathToFileURL(path.join(ILLUSTRATION_DIRECTORY, `${name}.tsx`)).href);
  if (!illustration.Picture || !illustration.area) throw new Error(`${name}.tsx must export Picture and area`);
  return illustration;
}
