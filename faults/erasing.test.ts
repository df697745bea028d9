import { expect, test } from 'vitest';
import { errorsLogged } from './support/invariants';
import { addPeople } from './support/people';
import { useSite } from './support/site';

const site = useSite();

const closeAccount = (user: { id: string }) => site.sql('update users set deleted_at = now() where id = $1', [user.id]);
const beingErased = async () =>
  (await site.sql('select id from users where deleted_at is not null')).map(row => row.id);

test('an erasure that keeps failing is reported, and holds up no later one', async () => {
  const [stuck, next] = await addPeople(site, await site.serve(), 2);
  await site.sql('create table obstacle (user_id uuid references users)');
  await site.sql('insert into obstacle values ($1)', [stuck.id]);
  await closeAccount(stuck);
  await closeAccount(next);

  await expect.poll(beingErased).toEqual([stuck.id]);
  await expect.poll(() => errorsLogged(site)).toMatchObject([{ during: 'erase deleted accounts' }]);
});

test('an account whose rows stay locked holds up no later one, and is erased once they are free', async () => {
  const [stuck, next] = await addPeople(site, await site.serve(), 2);
  const poll = await stuck.post();
  await site.holding(`select from polls where id = '${poll.id}' for update`, async () => {
    await closeAccount(stuck);
    await closeAccount(next);
    await expect.poll(beingErased).toEqual([stuck.id]);
  });

  await expect.poll(beingErased).toEqual([]);
  expect(errorsLogged(site)).toEqual([]);
});
