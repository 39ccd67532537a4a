import { afterFirstPage } from './web/afterFirstPage';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make it another download
afterFirstPage(() => require('./web/start'));
