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
