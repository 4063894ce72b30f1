import type { StepTable, StepTableRow } from './stepTable';

// Saved plugin projects contain packed rows, so this layout must not change.
// modules/citric-audio/cpp/StepTable.cpp reads it.
const VELOCITY_SHIFT = 8;
const GATE_TICKS_SHIFT = 16;
const ACCENT_SHIFT = 24;

function packRow({ noteNumber, velocity, gateTicks, accent }: StepTableRow): number {
  if (noteNumber === null) return 0;
  return (
    noteNumber |
    (velocity << VELOCITY_SHIFT) |
    (gateTicks << GATE_TICKS_SHIFT) |
    (Number(accent) << ACCENT_SHIFT)
  );
}

/**
 * Returns one non-negative 31-bit integer per row, for the native engine. From the lowest byte:
 * note number, velocity, gate ticks, accent. A silent row is 0.
 */
export function packStepTable(table: StepTable): number[] {
  return table.rows.map(packRow);
}
