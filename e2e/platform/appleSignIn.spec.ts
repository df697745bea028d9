import { expect, type Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { test } from './adapterPage';

const APPLE = 'https://appleid.cdn-apple.com/**';
const settings = { servicesId: 'app.quickpoll.web', redirectUri: 'https://quickpoll.example/app/' };

const signIn = (page: Page) =>
  page.evaluate(async apple => (await adapters.prepareSignIn('raw-nonce', apple))(), settings);

/** Answers in place of Apple, so the request never leaves the browser. */
const serveScript = (page: Page, signInBody: string) =>
  page.route(APPLE, route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `AppleID = { auth: { init(config) { window.given = config }, async signIn() { ${signInBody} } } }`,
    }),
  );

test("hands Apple's script the hashed nonce, also after the script failed to load once", async ({ page }) => {
  await page.route(APPLE, route => route.abort());
  await expect(signIn(page)).rejects.toThrow('did not load');

  await serveScript(
    page,
    "return { authorization: { id_token: 'token', code: 'code' }, user: { name: { firstName: 'Sam' } } }",
  );
  expect(await signIn(page)).toEqual({
    kind: 'signedIn',
    identityToken: 'token',
    authorizationCode: 'code',
    name: 'Sam',
  });
  expect(await page.evaluate('given')).toMatchObject({
    clientId: settings.servicesId,
    redirectURI: settings.redirectUri,
    nonce: createHash('sha256').update('raw-nonce').digest('hex'),
  });
});

test("closing Apple's window is a cancel", async ({ page }) => {
  await serveScript(page, "throw { error: 'popup_closed_by_user' }");
  expect(await signIn(page)).toEqual({ kind: 'cancelled' });
});
