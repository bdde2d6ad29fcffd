import { parseAmountCents } from '../money';
import { isDataRow, type CsvTable } from './csvTable';

const SAMPLE_ROW_COUNT = 20;
const MIN_STEP_COUNT = 2;
const MINUS_SIGN = /[-−](?=.*\d)/;

function parseSignedCents(text = ''): number {
  const result = parseAmountCents(text.slice(0, 30).replace(MINUS_SIGN, ''));
  if (!result.success) return 0;
  return MINUS_SIGN.test(text) ? -result.amountCents : result.amountCents;
}

/** True when the column at `totalIndex` grows from row to row by the amount at `addendIndex`. */
export function isRunningTotal({ rows }: CsvTable, totalIndex: number, addendIndex: number) {
  const sample = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ cells }) => parseSignedCents(cells[addendIndex]) > 0);
  const steps = sample.slice(1).flatMap(({ cells }, index) => {
    const increase =
      parseSignedCents(cells[totalIndex]) - parseSignedCents(sample[index]?.cells[totalIndex]);
    const isAdded = increase === parseSignedCents(cells[addendIndex]);
    // A row without a date can be a total, which disproves nothing.
    return isAdded || isDataRow(cells) ? isAdded : [];
  });
  return steps.length >= MIN_STEP_COUNT && steps.every(Boolean);
}
