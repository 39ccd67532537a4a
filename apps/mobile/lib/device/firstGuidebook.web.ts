import type { ShownGuidebook } from '@guestbook/domain/guidebook';

export function takeFirstGuidebook(code: string): ShownGuidebook | undefined {
  const element = document.getElementById('first-guidebook');
  if (!element?.textContent) return undefined;
  element.remove();
  const first = JSON.parse(element.textContent) as { code: string; guidebook: ShownGuidebook };
  return first.code === code ? first.guidebook : undefined;
}
