import { Finger } from './support/Finger';
import { postMany } from './support/profile';
import { expect, test } from './support/test';

test('a key sinks under a finger, and rises when it lifts', async ({ openApp, people }) => {
  const app = await openApp(await people.add('Ben'));
  const chip = app.page.getByRole('checkbox', { name: 'Fashion' });
  const finger = await Finger.on(chip);
  await expect(chip).not.toHaveCSS('transform', 'none');
  await finger.lift();
  await expect(chip).toHaveCSS('transform', 'none');
});

test('a scroll that starts on a card opens nothing and asks for nothing', async ({ openApp, people }) => {
  const poll = (await postMany(people, 4)).at(-1)!;
  const app = await openApp(await people.add('Ben'));
  const opener = app.card(poll).getByRole('button', { name: /^Open poll/ });
  await opener.tap({ trial: true });
  const address = app.page.url();
  const asked: string[] = [];
  app.page.on('request', request => asked.push(request.url()));

  const finger = await Finger.on(opener);
  await finger.moveBy(0, -150);
  await finger.lift();

  await expect(app.page.getByTestId('total-votes')).toHaveCount(0);
  expect(app.page.url()).toBe(address);
  expect(asked.filter(url => url.includes('/polls/'))).toEqual([]);
});

test('a poll opens from its card after a touch on another card came to nothing', async ({ openApp, people }) => {
  const ada = await people.add('Ada');
  const [wanted, brushed] = [await ada.post({ question: 'Wanted?' }), await ada.post({ question: 'Brushed?' })];
  const app = await openApp(await people.add('Ben'));
  const finger = await Finger.on(app.card(brushed).getByText('Brushed?'));
  await finger.moveBy(0, -150);
  await finger.lift();

  await app.openCard(wanted);
  await expect(app.heading('Wanted?')).toBeVisible();
  await app.option('A').tap();
  await app.button('Back').tap();
  await expect(app.option('A', wanted)).toHaveAccessibleName(/your pick/);
  await expect(app.page.getByTestId('total-votes')).toHaveCount(0);
});

test('a finger that slides off a tab changes nothing, and leaves nothing running', async ({ openApp, people }) => {
  const app = await openApp(await people.add('Ben'));
  const finger = await Finger.on(app.page.getByRole('tab', { name: 'Profile' }));
  await finger.moveBy(0, -150);
  await finger.lift();

  await expect(app.page.getByText('Your polls')).toBeHidden();
  await expect(app.page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
  expect(await app.page.evaluate(() => document.getAnimations().length)).toBe(0);
  await app.goTo('Profile');
  await expect(app.text('No open polls')).toBeVisible();
});
