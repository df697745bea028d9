import { expect, test } from './support/test';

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
