import which from 'which';

/** Returns `CHROMIUM_PATH`, or the path of the `chromium` command. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
