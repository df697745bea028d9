import { expect, test } from './support/test';

test('a photo that failed once loads again by itself, with the app online throughout', async ({ openApp, people }) => {
  const ada = await people.add('Ada');
  const poll = await ada.post({ optionA: await ada.upload() });
  const app = await openApp(await people.add('Ben'), {
    before: page => page.route('**/media/**', route => route.fulfill({ status: 503 })),
  });
  await expect(app.card(poll).getByTestId('broken-photo')).toBeVisible();

  await app.page.unrouteAll();

  await expect(app.card(poll).getByTestId('broken-photo')).toBeHidden();
  await expect(app.option('A', poll).locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test("a friend's photo is fetched at the avatar size only", async ({ openApp, people }) => {
  const [ada, ben] = [await people.add('Ada'), await people.add('Ben')];
  const { photoPath } = await ada.upload();
  await ada.api('PATCH /me', { body: { photoPath } });
  await ada.befriend(ben);
  const poll = await ada.post({ audience: 'friends' });
  const sizes = new Set<string | null>();
  const app = await openApp(ben, {
    before: async page =>
      page.on('request', request => {
        if (request.url().includes(photoPath)) sizes.add(new URL(request.url()).searchParams.get('size'));
      }),
  });

  await expect(app.card(poll).locator('img')).toHaveJSProperty('naturalWidth', 144);
  expect([...sizes]).toEqual(['avatar']);
});
