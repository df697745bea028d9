import { postMany } from './support/profile';
import { expect, test } from './support/test';

test('Tab meets every poll of a long feed, in order', async ({ openApp, people }) => {
  const newestFirst = (await postMany(people, 15)).reverse();
  const app = await openApp(await people.add('Ben'));
  await app.option('A', newestFirst[0]).focus();
  for (const poll of newestFirst) {
    const opener = app.card(poll).getByRole('button', { name: /^Open poll/ });
    for (const button of [app.option('A', poll), app.option('B', poll), opener]) {
      await expect(button).toBeFocused();
      await app.page.keyboard.press('Tab', { delay: 100 });
    }
  }
});

test('Back from a poll returns the keyboard to its card', async ({ openApp, people }) => {
  const poll = await (await people.add('Ada')).post();
  const app = await openApp(await people.add('Ben'));
  const opener = app.card(poll).getByRole('button', { name: /^Open poll/ });
  await app.option('B', poll).press('Tab');
  await expect(opener).toBeFocused();
  await app.page.keyboard.press('Enter');
  await app.button('Back').press('Enter');
  await expect(opener).toBeFocused();
});

test('Escape closes the sheet on top, and only that one', async ({ openApp, people }) => {
  const app = await openApp(await people.add('Ada'));
  await app.goTo('Create');
  await app.button('5 min, locked').tap();
  await app.button('Terms').tap();
  await expect(app.heading('Terms')).toBeVisible();
  await app.page.keyboard.press('Escape');
  await expect(app.button('Subscribe')).toBeVisible();
  await app.page.keyboard.press('Escape');
  await expect(app.button(/^Post (to friends|publicly)$/)).toBeVisible();
});

test('a vote on Poll Detail keeps the focus on its option', async ({ openApp, people }) => {
  const poll = await (await people.add('Ada')).post();
  const app = await openApp(await people.add('Ben'));
  await app.openCard(poll);
  await app.option('A').press('Enter');
  await expect(app.button('Follow result')).toBeVisible();
  await expect(app.option('A')).toBeDisabled();
  await expect(app.option('A')).toBeFocused();
});
