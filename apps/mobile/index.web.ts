import { noteFirstScan } from './lib/device/firstScan.web';
import { afterFirstPage } from './web/afterFirstPage';

noteFirstScan();

// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make it another download
afterFirstPage(() => require('./web/start'));
