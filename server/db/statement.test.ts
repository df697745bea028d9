import { readdirSync, readFileSync } from 'node:fs';
import { PGlite, types } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import ts from 'typescript';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { packageFile } from '../core/packageFiles';
import { useServer } from '../testing/testServer';
import { statement, STATEMENTS } from './statement';

const server = useServer();

const sources = readdirSync(packageFile('server'), { recursive: true, encoding: 'utf8' })
  .filter(file => /(?<!\.test)\.ts$/.test(file) && !file.startsWith('testing'))
  .map(file => packageFile(`server/${file}`));
const sourcesWith = (pattern: RegExp) => sources.filter(file => pattern.test(readFileSync(file, 'utf8')));

/** What a column arrives as. `json` can be anything, and a wide number arrives as text or, in JSON, as a number. */
type Kind = 'string' | 'number' | 'boolean' | 'array' | 'object' | 'json' | 'wide number';
type Shape = Map<string, Kind>;

function kindOf(checker: ts.TypeChecker, declared: ts.Type): Kind {
  const present = checker.getNonNullableType(declared);
  const type = present.isUnion() ? present.types[0] : present;
  if (type.flags & ts.TypeFlags.StringLike) return 'string';
  if (type.flags & ts.TypeFlags.NumberLike) return 'number';
  if (type.flags & ts.TypeFlags.BooleanLike) return 'boolean';
  return checker.isArrayLikeType(type) ? 'array' : 'object';
}

/** Each call of `statement`, with its name where that is written out, and the row that the compiler believes in. */
function declaredRows(files: string[]) {
  const options = { strict: true, module: ts.ModuleKind.Preserve, lib: ['lib.es2023.d.ts'], types: [] };
  const program = ts.createProgram(files, options);
  const checker = program.getTypeChecker();
  const calls: { name?: string; row: Shape }[] = [];
  for (const file of files) {
    program.getSourceFile(file)!.forEachChild(function visit(node) {
      if (ts.isCallExpression(node) && node.expression.getText() === 'statement') {
        const fields = checker.getTypeAtLocation(node).aliasTypeArguments![1].getProperties();
        const row = new Map(fields.map(field => [field.name, kindOf(checker, checker.getTypeOfSymbol(field))]));
        calls.push({ row, name: ts.isStringLiteral(node.arguments[0]) ? node.arguments[0].text : undefined });
      }
      node.forEachChild(visit);
    });
  }
  return calls;
}

let database: PGlite;
beforeAll(async () => {
  database = await PGlite.create();
  await migrate(drizzle(database), { migrationsFolder: packageFile('server/db/migrations') });
});
afterAll(() => database.close());

async function columnsOf(text: string): Promise<Shape> {
  const columns: Shape = new Map();
  for (const { name, dataTypeID: id } of (await database.describeQuery(text)).resultFields) {
    const { rows } = await database.query<any>('select typcategory from pg_type where oid = $1', [id]);
    const byCategory: Record<string, Kind> = { A: 'array', B: 'boolean', N: 'number' };
    if (id === types.JSON || id === types.JSONB) columns.set(name, 'json');
    else if (id === types.INT8 || id === types.NUMERIC) columns.set(name, 'wide number');
    else columns.set(name, byCategory[rows[0].typcategory] ?? 'string');
  }
  return columns;
}

function mismatches(row: Shape, columns: Shape): string[] {
  return [...row]
    .filter(([field, kind]) => columns.get(field) !== 'json' && columns.get(field) !== kind)
    .map(([field, kind]) => `${field} is declared as ${kind}, but is ${columns.get(field) ?? 'not selected'}`);
}

test('every statement selects each field of its row type, as that type', async () => {
  const files = sourcesWith(/\sstatement[<(]/);
  for (const file of files) await import(file);
  const calls = declaredRows(files);
  const unnamed = calls.filter(call => !call.name);

  const faults = calls.filter(call => call.name && !STATEMENTS.has(call.name)).map(call => `${call.name} is not built`);
  for (const [name, text] of STATEMENTS) {
    const columns = await columnsOf(text);
    const own = calls.find(call => call.name === name);
    // A statement that a helper such as pollQuery names must fit the row of one of those helpers.
    const [nearest] = (own ? [own] : unnamed)
      .map(call => mismatches(call.row, columns))
      .sort((a, b) => a.length - b.length);
    faults.push(...nearest.map(fault => `${name}: ${fault}`));
  }
  expect(faults).toEqual([]);
  expect(calls.map(call => call.name)).toContain('store_ballots');
});

test('a field that is not selected, or arrives as another type, is found', async () => {
  const row: Shape = new Map(Object.entries({ id: 'string', caption: 'string', votes: 'number', hidden: 'boolean' }));
  expect(mismatches(row, await columnsOf('select id, count(*) as votes, hidden from polls group by id'))).toEqual([
    'caption is declared as string, but is not selected',
    'votes is declared as number, but is wide number',
  ]);
});

test('no raw select claims a row type outside a statement, where nothing would check it', () => {
  expect(sourcesWith(/\.(execute|query)</)).toEqual([]);
});

test('a statement gives the same rows on its own, in a transaction and in a nested one', async () => {
  const { placeholder } = sql;
  const echo = statement<object, object>(
    'test_echo',
    sql`select ${placeholder('at')}::timestamptz as at, ${placeholder('words')}::text[] as words, ${7}::int as seven`,
  );
  STATEMENTS.delete('test_echo');
  const values = { at: new Date(0), words: ['$1', 'a"b'] };
  const rows = [{ at: '1970-01-01 00:00:00+00', words: ['$1', 'a"b'], seven: 7 }];
  expect(await echo(server.db, values)).toEqual(rows);
  expect(await server.db.transaction(tx => echo(tx, values))).toEqual(rows);
  expect(await server.db.transaction(tx => tx.transaction(inner => echo(inner, values)))).toEqual(rows);
});

test('calls that share a query each get their own rows, and a failure spoils no later call', async () => {
  const { placeholder } = sql;
  const shares = statement<{ among: number }, object>(
    'test_shares',
    sql`select n, ${12}::int / ${placeholder('among')} as share from generate_series(1, ${placeholder('among')} % 3) n`,
    { sharedAs: { among: 'int' } },
  );
  const divide = statement<{ by: number }, object>('test_divide', sql`select 12 / ${placeholder('by')}::int as part`);
  for (const name of ['test_shares', 'test_divide']) STATEMENTS.delete(name);
  const askAll = (db: typeof server.db) => Promise.all([1, 2, 3, 4, 6].map(among => shares(db, { among })));
  const rows = [[{ n: 1, share: 12 }], [1, 2].map(n => ({ n, share: 6 })), [], [{ n: 1, share: 3 }], []];

  expect(await askAll(server.db)).toEqual(rows);
  await expect(divide(server.db, { by: 0 })).rejects.toMatchObject({ cause: { code: '22012' } });
  expect(await divide(server.db, { by: 4 })).toEqual([{ part: 3 }]);
  expect(await askAll(server.db)).toEqual(rows);
  expect(await server.db.transaction(tx => tx.transaction(askAll))).toEqual(rows);
});
