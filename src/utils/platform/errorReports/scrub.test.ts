import { scrub } from './scrub';

test.each([
  'Request failed with Bearer SECRET',
  'Bad token SECRET0aB3dE5fG7hI9jK1lM3nO5pQ7rS9tU',
  'No contact for SECRET@example.com',
  'Cannot open https://quickpoll.example/p/SECRET?from=sam',
  'Cannot open quickpoll://u/SECRET',
  `Unexpected token 'P', "Pizza or SECRET?" is not valid JSON`,
  `The action 'NAVIGATE' with payload {"question":"Pizza or\nSECRET"} was not handled`,
  "Invalid option 'Dad's SECRET plan'",
  'Cut short: "Pizza or SECRET',
  `Too long: "${'SECRET '.repeat(2000)}"`,
])('hides what is private, in the message and the stack (%#)', message => {
  const error = scrub(new TypeError(message));
  expect(`${error.message} ${error.stack}`).not.toContain('SECRET');
});

test('keeps what locates a bug', () => {
  const thrown = new TypeError("Cannot read property 'votesA' of undefined");
  expect(scrub(thrown)).toMatchObject({ name: 'TypeError', message: thrown.message, stack: thrown.stack });
});

test('leaves out causes, extra fields and thrown values', () => {
  const error = scrub(Object.assign(new Error('Failed', { cause: 'SECRET' }), { body: 'SECRET' }));
  expect(Object.getOwnPropertyNames(error).sort()).toEqual(['message', 'name', 'stack']);
  expect(scrub('SECRET').message).toBe('A value of type string was thrown.');
});

test.each(['0123456789abcdef0123456789abcdef', 'abcdefabcdefabcdefabcdefabcdefab'])(
  "an invitation's token %s is in neither the message nor the stack",
  token => {
    const thrown = new Error(`GET /invitations/${token} failed for ${token} at /app/i/${token}`);
    thrown.stack += `\n    at onclick (https://quickpoll.example/app/i/${token}:1:20)`;
    const { message, stack } = scrub(thrown);
    expect(`${message} ${stack}`).not.toContain(token);
    expect(stack).toContain('/app/i/[token]:1:20');
  },
);
