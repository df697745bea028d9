import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const read = (file: string) => readFileSync(join(__dirname, file), 'utf8');
const REGISTERS = /^(onSignIn|onSignOut|whileMember|keepCurrent|keepOnDevice)[(<]|new Write[(<]/m;

// Jest and the browser load modules eagerly, so only a phone would show a store that is missing from the list.
test('every store that registers as it loads is loaded at launch', () => {
  const registering = readdirSync(__dirname)
    .filter(file => !/\.test\.|^startApp/.test(file) && REGISTERS.test(read(file)))
    .map(file => file.replace(/\.ts$/, ''));
  const listed = [...read('everyStore.ts').matchAll(/^import '\.\/(\w+)';/gm)].map(([, name]) => name);
  expect(listed.sort()).toEqual(registering.sort());
});
