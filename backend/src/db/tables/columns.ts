/** SQLite binds no booleans, so both engines store them as integers. Times are ISO text; JSON is text. */
export type Flag = 0 | 1;

export const flag = (on: boolean): Flag => (on ? 1 : 0);
