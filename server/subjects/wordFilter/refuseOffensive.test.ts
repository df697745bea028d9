import { expect, test } from 'vitest';
import { A_POLL, photo, text } from '../../testing/client';
import { aJpeg } from '../../testing/pictures';
import { useServer } from '../../testing/testServer';

const server = useServer();

test('a filtered public poll names the field, and uses up neither quota nor photo', async () => {
  const author = await server.signUp();
  const optionA = photo(await author.upload(await aJpeg()));
  const { quota } = await author.get('/me');

  for (const change of [{ question: 'Which f4ggot?' }, { optionB: text('The retard') }]) {
    const { status, body } = await author.send('POST', '/polls', { ...A_POLL, optionA, ...change });
    expect({ status, ...body }).toMatchObject({ status: 400, error: 'filtered', field: Object.keys(change)[0] });
  }

  expect((await author.get('/me')).quota).toEqual(quota);
  const poll = await author.post({ question: 'Dinner in Scunthorpe?', optionA, optionB: text('Shiitake cocktail') });
  expect(poll.optionA).toMatchObject(optionA);
});

test('names and handles are filtered, and real ones pass', async () => {
  const user = await server.signUp({ displayName: 'Dick Van Dyke', handle: 'the_therapist' });

  for (const change of [{ displayName: 'Heil Hitler' }, { handle: 'xx_rapist_99' }]) {
    expect((await user.send('PATCH', '/me', change)).body).toMatchObject({
      error: 'filtered',
      field: Object.keys(change)[0],
    });
  }

  expect(await user.get('/me')).toMatchObject({ displayName: 'Dick Van Dyke', handle: 'the_therapist' });
});
