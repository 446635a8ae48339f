import { accessSync, constants, statSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isProgram(file: string): boolean {
  try {
    accessSync(file, constants.X_OK);
    return statSync(file).isFile();
  } catch {
    return false;
  }
}

/** The browser that `CHROMIUM` names (a path or a name), or the one on PATH. */
export function chromiumPath(): string {
  const { CHROMIUM, PATH = '' } = process.env;
  const found = (CHROMIUM ? [CHROMIUM] : NAMES)
    .flatMap(name =>
      name.includes(path.sep)
        ? path.resolve(name)
        : PATH.split(path.delimiter).map(folder => path.resolve(folder, name)),
    )
    .find(isProgram);
  if (found !== undefined) return found;
  throw new Error(
    CHROMIUM
      ? `CHROMIUM is set to "${CHROMIUM}", which is not a program.`
      : `None of ${NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM to its path.`,
  );
}
