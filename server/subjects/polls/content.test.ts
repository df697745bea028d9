import { getTableColumns } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { PHOTO_FIELDS, polls, WORD_FIELDS } from '../../schema/polls';
import { A_POLL, photo, text } from '../../testing/client';
import { aJpeg } from '../../testing/pictures';
import { useServer } from '../../testing/testServer';

const server = useServer();

test("every text column of a poll is listed as content, or known not to hold a user's words", () => {
  const texts = Object.entries(getTableColumns(polls)).filter(([, column]) =>
    /^(text|varchar|json)/.test(column.getSQLType()),
  );
  const ours = ['idempotencyKey', 'dilemmaId', 'decision', 'removal'];
  expect(texts.map(([name]) => name).sort()).toEqual([...WORD_FIELDS, ...PHOTO_FIELDS, ...ours].sort());
});

test('a caption is cleaned, shown with its photo, and erased with the poll', async () => {
  const [author, voter] = await server.signUpMany(2);
  const [first, second] = [await author.upload(await aJpeg()), await author.upload(await aJpeg())];
  const { id } = await author.post({
    optionA: { ...photo(first), caption: ' Red\ndress ' },
    optionB: { ...photo(second), caption: ' ' },
  });
  const seen = await voter.get(`/polls/${id}`);
  expect(seen.optionA).toMatchObject({ ...photo(first), caption: 'Red dress' });
  expect(seen.optionB).not.toHaveProperty('caption');
  await author.ok('DELETE', `/polls/${id}`);
  expect(JSON.stringify(await server.db.select().from(polls))).not.toContain('Red dress');
});

test.each([
  ['x'.repeat(81), 'invalid', 'Caption B can be at most 80'],
  ['The retard', 'filtered', "isn't allowed"],
])('the caption %s is refused beside its option, and its photo can still be used', async (caption, error, cause) => {
  const author = await server.signUp();
  const option = photo(await author.upload(await aJpeg()));
  const { body } = await author.send('POST', '/polls', { ...A_POLL, optionB: { ...option, caption } });
  expect(body).toMatchObject({ error, field: 'optionB', message: expect.stringContaining(cause) });
  expect(await author.post({ optionB: option })).toMatchObject({ optionA: text('Tea'), optionB: option });
});
