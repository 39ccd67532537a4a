/** Starting the app blocks the page. A script from the device can be ready before the door code is painted, so it waits. */
export function afterFirstPage(start: () => void): void {
  const unpainted = document.getElementById('first') && performance.getEntriesByType('paint').length === 0;
  if (unpainted && !document.hidden) requestAnimationFrame(() => setTimeout(start));
  else start();
}
