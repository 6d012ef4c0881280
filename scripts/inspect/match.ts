import { z } from 'zod/v3';
import { matchesAnswer } from '../../domain/questions/matching/matchesAnswer';
import { readJsonInput } from './standardInput';

const inputSchema = z.array(
  z.object({ key: z.union([z.string(), z.array(z.string())]), response: z.string() }),
);

/** Reads `[{ key, response }]` and returns whether each response matches its key or keys. */
export async function runCommand(): Promise<boolean[]> {
  const cases = await readJsonInput(inputSchema);
  return cases.map(({ key, response }) => matchesAnswer([key].flat(), response));
}
