import type { Page } from '@playwright/test';

/** Lists the visible words that wrap without a hyphen because their container is too narrow. */
export function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/\p{L}{3,}/gu)) {
        // The first letter's range includes a preceding soft hyphen.
        range.setStart(node, index + 1);
        range.setEnd(node, index + word.length);
        const lineOffsets = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineOffsets.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
