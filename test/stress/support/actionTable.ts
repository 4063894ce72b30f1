import type { Random } from './Random';

/** Maps an action's name to its relative frequency and its implementation. */
export type ActionTable<Context> = Record<
  string,
  readonly [weight: number, run: (context: Context) => unknown]
>;

/** Returns `actionCount` names from `table`, each drawn in proportion to its weight. */
export function pickActionNames<Context>(
  table: ActionTable<Context>,
  actionCount: number,
  random: Random,
) {
  const names = Object.entries(table).flatMap(([name, [weight]]) => Array(weight).fill(name));
  return Array.from({ length: actionCount }, (): string => random.pickItem(names));
}
