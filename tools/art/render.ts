import { icons } from './outputs/icons';
import { illustrations } from './outputs/illustrations';
import { modelSheet } from './outputs/modelSheet';
import { refills } from './outputs/refills';
import { stamps } from './outputs/stamps';
import type { Output } from './pipeline/output';

const OUTPUTS: readonly Output[] = [refills, icons, illustrations, stamps, modelSheet];

function findOutput(name: string): Output {
  const output = OUTPUTS.find((candidate) => candidate.listNames().includes(name));
  if (output) return output;
  const knownNames = OUTPUTS.flatMap((candidate) => candidate.listNames());
  throw new Error(`Unknown name "${name}"; expected one of: ${knownNames.join(', ')}`);
}

async function renderArt(names: string[]): Promise<void> {
  if (names.length === 0) {
    for (const output of OUTPUTS) await output.renderAll();
    return;
  }
  for (const name of names) await findOutput(name).renderOne(name);
}

renderArt(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
