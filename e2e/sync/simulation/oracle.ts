import { groupBy } from 'es-toolkit';

/** One value that a user saved, as the simulation observed it from outside the sync code. */
export interface ObservedEdit {
  deviceIndex: number;
  recordId: string;
  field: string;
  /** A boolean, or a value that no other edit writes. */
  value: unknown;
  /** The value that the device showed before the edit. Absent for a create. */
  replacedValue?: unknown;
  isCreate: boolean;
  /** The bounds, in real time, of what the device could know about the time of the edit. */
  earliestTime: number;
  latestTime: number;
}

/**
 * Describes each field whose final value belongs to no edit, or to one that a later edit should
 * have replaced. `edits` is in the order in which they were made.
 */
export function findLostEdits(
  edits: ObservedEdit[],
  getFinalValue: (recordId: string, field: string) => unknown,
): string[] {
  const editsByField = groupBy(edits, (edit) => `${edit.recordId} ${edit.field}`);
  return Object.entries(editsByField).flatMap(([key, fieldEdits]) => {
    const finalValue = getFinalValue(fieldEdits[0]!.recordId, fieldEdits[0]!.field);
    const expectedValues = fieldEdits
      .filter((edit, index) => !fieldEdits.slice(index + 1).some((later) => mustWin(later, edit)))
      .map((edit) => edit.value);
    return expectedValues.includes(finalValue)
      ? []
      : [`${key}: expected one of ${JSON.stringify(expectedValues)}, got ${finalValue}`];
  });
}

function mustWin(later: ObservedEdit, earlier: ObservedEdit): boolean {
  const hasSeenEarlier =
    typeof earlier.value !== 'boolean' && later.replacedValue === earlier.value;
  return (
    earlier.isCreate ||
    hasSeenEarlier ||
    later.deviceIndex === earlier.deviceIndex ||
    later.earliestTime > earlier.latestTime
  );
}
