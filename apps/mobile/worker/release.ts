export type Audience = 'guest' | 'staff';

export interface ReleaseFile {
  url: string;
  /** Its name in the cache. That changes with its content, so two releases can be kept side by side. */
  key: string;
  audience: Audience;
}

/** One build of the web app. It holds code, fonts and icons, and never anyone's data. */
export interface Release {
  files: ReleaseFile[];
  /** The script that this release's shell starts with. */
  entry: string;
}

export const SHELL_URL = '/index.html';
