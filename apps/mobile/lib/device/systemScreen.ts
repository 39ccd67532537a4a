import { create } from 'zustand';

/** A picker answers as it begins to slide away. */
const SLIDING_MS = 700;

/** How many of the system's own screens are over the app: the camera, a picker or the share sheet. */
export const useSystemScreens = create(() => 0);

const count = (change: number) => useSystemScreens.setState((open) => open + change);

/** Wraps the call that opens one. On iOS, a modal under it must wait for it before closing. */
export function inSystemScreen<Answer>(answer: Promise<Answer>): Promise<Answer> {
  count(1);
  return answer.finally(() => setTimeout(() => count(-1), SLIDING_MS));
}
