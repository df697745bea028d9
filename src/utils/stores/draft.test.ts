import { launchStores, never, pass, refusal, wire } from '../../../jest/app/launchStores';

import { network } from '../../../jest/app/network';
import { aMember, aPoll, inMinutes } from '../../../jest/app/samples';

const POST = 'POST /polls';
const photo = { uri: 'file:///tmp/picked.jpg', width: 1600, height: 1200 };
const keys = () => wire.headers.flatMap(headers => headers['idempotency-key'] ?? []);

async function withDraft(launch: Parameters<typeof launchStores>[0]) {
  const stores = await launchStores(launch);
  stores.draft.editOption('A', { text: 'Tacos' });
  stores.draft.editOption('B', { text: 'Ramen' });
  return stores;
}

function choosePhoto(draft: any) {
  jest.spyOn(require('../platform/photos').photos, 'body').mockResolvedValue({ uri: photo.uri });
  draft.editOption('B', { kind: 'photo', photo });
}

const UPLOADED = { 'POST /media': () => ({ photoPath: 'b.jpg' }) };
const found = (poll: unknown) => ({ 'GET /me/post': () => ({ poll }) });

/** A post whose answer never came, in an app that is about to be closed. */
async function inDoubt() {
  const first = await withDraft({ routes: { [POST]: never, 'GET /me/post': never, ...UPLOADED } });
  choosePhoto(first.draft);
  void first.posting.post();
  await pass(3000);
  return first;
}

test('a post in doubt holds its draft, and after a restart is found and cleared without being sent again', async () => {
  const first = await inDoubt();
  first.draft.editOption('A', { text: 'Burritos' });
  expect([first.posting.isChecking, first.draft.options.A.text, await first.posting.post()]).toEqual([
    true,
    'Tacos',
    null,
  ]);

  const posted = aPoll('new');
  const { draft, feeds, notices, phone } = await launchStores({
    sameAs: first.phone,
    polls: [posted],
    routes: found(posted),
  });
  expect([feeds.current.ids, draft.options.A.text, notices.current.message]).toEqual([
    ['new'],
    '',
    'Your pickle was posted.',
  ]);
  expect(network.bodiesSentTo(POST)).toEqual([]);
  expect(phone.RNCImageCropPicker.cleanSingle).toHaveBeenCalledTimes(1);
});

test('a post that never arrived says so, and is sent again with the same key and the same upload', async () => {
  const first = await inDoubt();
  const sent = { keys: keys(), bodies: network.bodiesSentTo(POST) };
  const { draft, posting } = await launchStores({
    sameAs: first.phone,
    routes: { ...found(null), [POST]: () => aPoll('new') },
  });
  expect(draft.errors.form).toMatch(/wasn't posted/);
  expect((await posting.post()).id).toBe('new');
  expect({ keys: keys(), bodies: network.bodiesSentTo(POST) }).toEqual(sent);
  expect(sent.bodies[0].optionB).toMatchObject({ kind: 'photo', photoPath: 'b.jpg' });
});

test.each(['closed', 'deleted'] as const)('a post that is found %s keeps its draft, which posts anew', async status => {
  const first = await inDoubt();
  const [firstKey] = keys();
  const routes = { ...found(aPoll('old', { status })), ...UPLOADED, [POST]: () => aPoll('new') };
  const { draft, posting } = await launchStores({ sameAs: first.phone, routes });
  expect([draft.errors.form, draft.options.A.text]).toEqual([expect.stringContaining(status), 'Tacos']);
  choosePhoto(draft);
  expect((await posting.post()).id).toBe('new');
  expect(keys()).not.toContain(firstKey);
});

test('an upload that the server has erased since the last try goes up again unasked', async () => {
  const answers = [refusal('rate_limited'), refusal('invalid', { field: 'optionB' }), aPoll('new')];
  const { draft, posting } = await withDraft({ routes: { ...UPLOADED, [POST]: () => answers.shift() } });
  choosePhoto(draft);
  expect([await posting.post(), draft.options.A.text]).toEqual([null, 'Tacos']);
  expect((await posting.post()).id).toBe('new');
  expect(network.bodiesSentTo('POST /media')).toHaveLength(2);
});

test.each([
  [0, 1, 'public'],
  [1, 0, 'friends'],
])('a draft begun with %i friends keeps its audience at %i', async (before, after, audience) => {
  const { draft, session } = await withDraft({ me: aMember({ friendCount: before }) });
  session.acceptWrite(aMember({ friendCount: after }));
  expect(draft.audience).toBe(audience);
});

test('a locked duration is taken by subscribing from it, and its loss stops the post', async () => {
  const { draft, posting, session } = await withDraft({ routes: { [POST]: () => aPoll('new') } });
  draft.chooseDuration(15);
  draft.settleWish();
  draft.chooseDuration(5);
  session.acceptWrite(aMember({ isPro: true }));
  draft.settleWish();
  expect(draft.durationMinutes).toBe(5);

  session.acceptWrite(aMember());
  expect([await posting.post(), draft.durationProblem]).toEqual([null, expect.stringContaining('5 min is locked')]);
  draft.chooseDuration(60);
  await posting.post();
  expect(network.bodiesSentTo(POST)).toMatchObject([{ durationMinutes: 60 }]);
});

test('a refusal keeps the draft and names the field, and the edited poll gets a new key', async () => {
  const { draft, posting } = await withDraft({ routes: { [POST]: () => refusal('filtered', { field: 'optionB' }) } });
  await posting.post();
  expect([draft.errors, draft.options.B.text]).toEqual([{ optionB: 'Refused: filtered.' }, 'Ramen']);
  draft.editOption('B', { text: 'Pho' });
  await posting.post();
  expect(new Set(keys()).size).toBe(2);
});

test('a failed upload makes no poll, and says which photo', async () => {
  const { draft, posting } = await withDraft({
    routes: { 'POST /media': () => refusal('too_large'), [POST]: () => aPoll('new') },
  });
  choosePhoto(draft);
  expect(await posting.post()).toBeNull();
  expect([draft.errors, draft.options.B.photo]).toEqual([{ optionB: 'Refused: too_large.' }, photo]);
  expect(network.bodiesSentTo(POST)).toEqual([]);
});

test('the draft survives the paywall and a restart', async () => {
  const first = await withDraft({ routes: { [POST]: () => refusal('quota', { resetsAt: inMinutes(60) }) } });
  await first.posting.post();
  expect(first.destinations.take()).toEqual({ screen: 'Paywall', reason: 'textPolls' });
  first.draft.chooseDuration(5);
  expect(first.destinations.take()).toEqual({ screen: 'Paywall', reason: 'duration' });
  await pass();

  const { draft } = await launchStores({ sameAs: first.phone });
  expect([draft.options.A.text, draft.durationMinutes]).toEqual(['Tacos', 60]);
});

test('blank and over-long fields are caught before anything is sent', async () => {
  const { draft, posting } = await launchStores({ routes: { [POST]: () => aPoll('new') } });
  draft.edit({ question: '?'.repeat(121) });
  draft.editOption('B', { kind: 'photo' });
  await posting.post();
  expect(Object.keys(draft.errors)).toEqual(['question', 'optionA', 'optionB']);
  expect(network.bodiesSentTo(POST)).toEqual([]);
});
