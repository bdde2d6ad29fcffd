/** Caches `compute` per distinct text; the cells of a column repeat a few values many times. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    if (!resultsByText.has(text)) resultsByText.set(text, compute(text));
    return resultsByText.get(text) as Result;
  };
}
