import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { legalPages } from './routes';

const app = Fastify();
let url = '';

beforeAll(async () => {
  legalPages(app, { operator: { name: 'Dill & <Sons>', email: 'help@pickles.example' } });
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => app.close());

test.each(['/terms', '/privacy', '/support', '/delete-account'])(
  "%s names the operator as plain text, and may be framed by the app's own pages only",
  async path => {
    const response = await fetch(url + path);
    const page = await response.text();

    expect(page).toContain('Dill &#38; &#60;Sons&#62;');
    expect(page).toContain('href="mailto:help@pickles.example"');
    expect(page).not.toMatch(/&#60;(?!Sons)/);
    expect(response.headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
  },
);

test('the deletion page leads to deletion in the browser build', async () => {
  expect(await (await fetch(`${url}/delete-account`)).text()).toContain('href="/app/delete-account"');
});
