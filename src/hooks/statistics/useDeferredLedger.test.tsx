import { act, renderHook } from '@testing-library/react-native';

import { useAppSelector } from '../storeHooks';
import { useDeferredLedger } from './useDeferredLedger';

jest.mock('../storeHooks', () => ({ useAppSelector: jest.fn() }));
jest.useFakeTimers();

const FRAME_DURATION_MS = 16;

// The preset's frames have no duration, so they cannot be run one at a time.
jest
  .spyOn(globalThis, 'requestAnimationFrame')
  .mockImplementation((callback) => setTimeout(callback, FRAME_DURATION_MS));

function advanceFrame() {
  act(() => jest.advanceTimersByTime(FRAME_DURATION_MS));
}

test("a write one frame after a change of seasonId never returns the previous season's ledger", () => {
  const selectorMock = jest.mocked(useAppSelector).mockReturnValue('previous season');
  const { result, rerender } = renderHook(useDeferredLedger, { initialProps: 'season-2025' });
  selectorMock.mockReturnValue('before write');
  rerender('season-2026');
  advanceFrame();
  selectorMock.mockReturnValue('after write');
  rerender('season-2026');

  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
    advanceFrame();
    expect(result.current).toBe('after write');
  }
});
