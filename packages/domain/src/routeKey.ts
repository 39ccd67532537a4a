export const API_PREFIX = '/api/v1';

/** The method and filled-in path of a contract key such as `PATCH /pages/:id`. */
export function resolveRoute(key: string, params?: Record<string, string>) {
  const [method = '', pattern = ''] = key.split(' ');
  const path = params
    ? pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))
    : pattern;
  return { method, path };
}
