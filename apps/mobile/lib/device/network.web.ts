export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  const stop = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, report, { signal: stop.signal });
  report();
  return () => stop.abort();
}
