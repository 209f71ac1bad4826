import { MODEL_SHEET_AREA, ModelSheet } from '../mascots/ModelSheet';
import { writePreview } from '../pipeline/files';
import type { Output } from '../pipeline/output';
import { renderPng } from '../pipeline/raster';

const NAME = 'model-sheet';

function writeModelSheet(): Promise<void> {
  return writePreview(NAME, renderPng(<ModelSheet />, MODEL_SHEET_AREA, 2));
}

export const modelSheet: Output = { listNames: () => [NAME], renderOne: writeModelSheet, renderAll: writeModelSheet };
