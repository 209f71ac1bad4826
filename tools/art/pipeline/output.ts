/** One kind of generated asset. Register a new kind in `OUTPUTS` in render.ts. */
export interface Output {
  /** The names that select this output on the command line. */
  listNames(): string[];
  /** Writes the files of one name, and its preview. */
  renderOne(name: string): Promise<void>;
  /** Writes every shipped file, including those derived from several names. */
  renderAll(): Promise<void>;
}
