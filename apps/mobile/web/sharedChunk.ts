// Expo moves code that two lazy chunks share into one more chunk, and has every visitor load it.
// The build takes it out of the page, and this loads it with the first lazy chunk instead.
const scope = globalThis as unknown as { __loadBundleAsync(path: string): Promise<void> };
const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-chunk]')?.content;

if (shared) {
  const load = scope.__loadBundleAsync;
  scope.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}
