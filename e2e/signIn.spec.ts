import { drawPhoto } from './support/photos';
import { expect, test } from './support/test';

test('a new user finishes setup and finds empty feeds with the Daily Poll', async ({ openApp, people }) => {
  const app = await openApp(null);
  await app.signInAs('Sam');
  await expect(app.field('Display name')).toHaveValue('Sam');
  await app.finishSetup('sam_1');

  await expect(app.radio('Public')).toBeChecked();
  await expect(app.heading('Nothing here yet')).toBeVisible();
  await expect(app.button(/^Open poll/)).toHaveCount(1);
  await expect(app.text('Daily Poll')).toBeVisible();
  await app.radio('Friends').tap();
  await expect(app.heading('No friend polls yet')).toBeVisible();
  await expect(app.button('Add friends')).toBeVisible();
  await expect(app.text('Daily Poll')).toBeVisible();
  expect(await (await people.signIn('Sam')).api('GET /me')).toMatchObject({ handle: 'sam_1' });
});

test('a returning user goes straight to Home, and stays signed in across a restart', async ({ openApp, people }) => {
  await people.add('Sam');
  const app = await openApp(null);
  await app.signInAs('Sam');
  await expect(app.text('Daily Poll')).toBeVisible();
  await app.page.reload();
  await expect(app.text('Daily Poll')).toBeVisible();
});

test('a failed sign-in shows the error, and Retry works', async ({ openApp }) => {
  const app = await openApp(null);
  const json = { error: 'unavailable', message: 'Apple is not answering.' };
  await app.page.route('**/auth/apple', route => route.fulfill({ status: 503, json }), { times: 1 });
  await app.signInAs('Sam');
  await expect(app.page.getByRole('alert')).toHaveText('Apple is not answering.');
  await app.button('Retry').tap();
  await app.button('Sam').tap();
  await expect(app.field('Handle')).toBeVisible();
});

test('Terms and Privacy open in a sheet', async ({ openApp }) => {
  const app = await openApp(null);
  for (const name of ['Terms', 'Privacy']) {
    await app.button(name).tap();
    await expect(app.page.frameLocator('iframe').getByRole('heading', { level: 1 })).toContainText(name, {
      ignoreCase: true,
    });
    await app.button('Close').tap();
  }
  await expect(app.button('Sign in with Apple')).toBeVisible();
});

test('setup names each problem, keeps what was typed and cleans the handle', async ({ openApp, people }) => {
  await people.add('Alex');
  const sam = await people.signIn('Sam');
  const app = await openApp(sam);
  await app.field('Display name').fill('S');
  await app.finishSetup('sam!');
  await expect(app.text('Your name needs at least 2 characters.')).toBeVisible();
  await expect(app.text('Your handle can use only a–z, 0–9 and _.')).toBeVisible();

  await app.field('Display name').fill('Sam 🥒');
  await app.finishSetup('alex');
  await expect(app.page.getByRole('alert')).toHaveText(/taken|has|already/);
  await expect(app.field('Display name')).toHaveValue('Sam 🥒');

  await app.pickPhoto('Add a photo', await drawPhoto());
  await expect(app.button('Change photo')).toBeVisible();
  await app.page.getByRole('switch', { name: 'Let contacts find me' }).check();
  await app.finishSetup(' @Sam_1 ');
  await expect(app.text('Daily Poll')).toBeVisible();
  expect(await sam.api('GET /me')).toMatchObject({
    displayName: 'Sam 🥒',
    handle: 'sam_1',
    photoPath: expect.any(String),
    findableByContacts: true,
  });
});

test('an expired sign-in leads back to Sign-in, and the draft waits', async ({ openApp, people, server }) => {
  const app = await openApp(await people.add('Sam'));
  await app.goTo('Create');
  await app.field('Option A').fill('Stay in');
  await server.advance(92 * 86_400);
  await expect(app.text(/^Your sign-in expired/)).toBeVisible();

  await app.page.reload();
  await app.signInAs('Sam');
  await app.goTo('Create');
  await expect(app.field('Option A')).toHaveValue('Stay in');
});

test('the mascot is drawn over its slice', async ({ openApp }) => {
  const app = await openApp(null);
  const slice = app.page.locator('svg[viewBox="0 0 100 100"]');
  await expect(slice).toBeVisible();
  const isCovered = await slice.evaluate(drawing => {
    const { x, y, width, height } = drawing.getBoundingClientRect();
    return !drawing.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  expect(isCovered).toBe(true);
});
