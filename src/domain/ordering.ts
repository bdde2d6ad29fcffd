/** Compares by UTF-16 code unit, so the order is identical on every device and on the server. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

interface CreatedRecord {
  id: string;
  createdAt: number;
  date?: string;
}

/** Orders by `createdAt`, then `date`, then `id`: the order in which limits are consumed. */
export function compareByCreation(left: CreatedRecord, right: CreatedRecord): number {
  return (
    left.createdAt - right.createdAt ||
    compareStrings(left.date ?? '', right.date ?? '') ||
    compareStrings(left.id, right.id)
  );
}

let germanCollator: Intl.Collator | undefined;

/** German alphabetical order, for display only. */
export function compareNames(left: string, right: string): number {
  germanCollator ??= new Intl.Collator('de');
  return germanCollator.compare(left, right);
}
