import { expect, test } from 'vitest';
import * as app from '../../src/utils/theme/colors';
import * as pages from './palette';

// The server may not import the app, so its pages keep a copy of the colours that they use.
test.each(['LIGHT', 'DARK'] as const)("the pages' %s colours are the app's", scheme => {
  for (const [name, colour] of Object.entries(pages[scheme])) {
    const [, choice, part] = /^([ab])([A-Z].*)/.exec(name) ?? [];
    const inApp = choice ? app[scheme][choice.toUpperCase()][part[0].toLowerCase() + part.slice(1)] : app[scheme][name];
    expect(colour, name).toBe(inApp);
  }
});
