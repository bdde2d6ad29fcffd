import type { Page } from '@playwright/test';

/**
 * Records with V8's function coverage which code `page` evaluates from its next load on. Metro wraps
 * each module in a function, so a module is evaluated exactly when a function that contains its
 * marker has run.
 */
export async function trackEvaluatedCode(page: Page, markersByName: Record<string, string>) {
  const session = await page.context().newCDPSession(page);
  const sourcesByScriptId = new Map<string, string>();
  const evaluatedNames = new Set<string>();
  await session.send('Debugger.enable');
  await session.send('Profiler.enable');
  await session.send('Profiler.startPreciseCoverage', { callCount: true });

  async function loadSource(scriptId: string) {
    const source =
      sourcesByScriptId.get(scriptId) ??
      (await session.send('Debugger.getScriptSource', { scriptId })).scriptSource;
    sourcesByScriptId.set(scriptId, source);
    return source;
  }

  /** Resolves with the names of all markers evaluated so far. */
  async function listEvaluatedNames() {
    const { result: scripts } = await session.send('Profiler.takePreciseCoverage');
    // Scripts without a URL are Playwright's own.
    for (const { scriptId, functions } of scripts.filter(({ url }) => url !== '')) {
      const source = await loadSource(scriptId);
      for (const { count, startOffset, endOffset } of functions.flatMap(({ ranges }) => ranges)) {
        const isWholeScript = startOffset === 0;
        if (count === 0 || isWholeScript) continue;
        const functionSource = source.slice(startOffset, endOffset);
        for (const [name, marker] of Object.entries(markersByName))
          if (functionSource.includes(marker)) evaluatedNames.add(name);
      }
    }
    return [...evaluatedNames];
  }

  /** Runs `loadPage`, and reads the coverage at a breakpoint when `testId` enters the document. */
  async function listNamesEvaluatedBefore(testId: string, loadPage: () => Promise<unknown>) {
    await page.addInitScript((selector) => {
      new MutationObserver((_mutations, observer) => {
        if (!document.querySelector(selector)) return;
        observer.disconnect();
        debugger;
      }).observe(document, { childList: true, subtree: true });
    }, `[data-testid="${testId}"]`);
    async function readAtBreakpoint() {
      await new Promise((resolve) => session.once('Debugger.paused', resolve));
      const names = await listEvaluatedNames();
      await session.send('Debugger.resume');
      return names;
    }
    const [names] = await Promise.all([readAtBreakpoint(), loadPage()]);
    return names;
  }

  return { listEvaluatedNames, listNamesEvaluatedBefore };
}
