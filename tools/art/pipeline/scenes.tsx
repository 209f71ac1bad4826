import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ComponentType } from 'react';
import { CANVAS, FLAT_AREA, FLAT_AREA_FADE_HEIGHT } from '../canvas';
import { Band } from '../scenery';
import { PROJECT_DIRECTORY } from './files';

export interface Scene {
  Picture: ComponentType;
  accentColor: string;
  textColor: string;
  backgroundColor: string;
}

const SCENE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'tools/art/scenes');
const SCENE_FILE_PATTERN = /^(0[1-9]|1[0-2])-(month|week|day)\.tsx$/;

export function listSceneNames(): string[] {
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => SCENE_FILE_PATTERN.test(fileName))
    .map((fileName) => path.basename(fileName, '.tsx'))
    .sort();
}

export async function loadScene(name: string): Promise<Scene> {
  const scene: Scene = await import(pathToFileURL(path.join(SCENE_DIRECTORY, `${name}.tsx`)).href);
  if (typeof scene.Picture !== 'function') throw new Error(`${name}.tsx must export the component Picture`);
  for (const key of ['accentColor', 'textColor', 'backgroundColor'] as const) {
    if (!/^#[0-9A-F]{6}$/i.test(scene[key])) {
      throw new Error(`${name}.tsx must export ${key} as #RRGGBB, received ${scene[key]}`);
    }
  }
  return scene;
}

/** Draws a scene on its background colour and fades it into `FLAT_AREA`. */
export function Refill({ scene: { Picture, backgroundColor } }: { scene: Scene }) {
  const transparentColor = `${backgroundColor}00`;
  const top = FLAT_AREA.y;
  const bottom = top + FLAT_AREA.height;
  return (
    <>
      <rect {...CANVAS} fill={backgroundColor} />
      <Picture />
      <Band top={top - FLAT_AREA_FADE_HEIGHT} bottom={top} colors={[transparentColor, backgroundColor]} />
      <rect {...FLAT_AREA} fill={backgroundColor} />
      <Band top={bottom} bottom={bottom + FLAT_AREA_FADE_HEIGHT} colors={[backgroundColor, transparentColor]} />
    </>
  );
}
