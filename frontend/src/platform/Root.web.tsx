// A browser needs neither library, and together they weigh 200 KB.
export { Fragment as AboveKeyboard, Fragment as Root } from 'react';
