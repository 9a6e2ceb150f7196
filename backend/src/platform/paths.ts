import { join } from 'node:path';

const packageRoot = join(__dirname, '../../..');

/** A path within the installed package, such as `widget/dist`. */
export const packagePath = (relative: string) => join(packageRoot, relative);
