import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { FAULT_KINDS, runWithEachFault } from '../../../dev/fakes/faultInjection';
import { TEST_TIME } from '../../../dev/testing/builders';
import { createDraftStore } from './draftStore';

const DRAFT = { worldId: 'world-1', entryId: 'entry-1', values: 'old', imagePaths: [] };

async function createDeviceWithDraft(): Promise<FakeServices> {
  const services = createFakeServices();
  await createDraftStore(services).saveDraft(DRAFT);
  return services;
}

describe('DraftStore', () => {
  it('reads a draft after a restart', async () => {
    const services = await createDeviceWithDraft();

    const draft = await createDraftStore(services).readDraft('world-1', 'entry-1');

    expect(draft).toEqual({ ...DRAFT, savedAt: TEST_TIME });
  });

  it('keeps one file per draft', async () => {
    const services = await createDeviceWithDraft();

    await createDraftStore(services).saveDraft({ ...DRAFT, values: 'new' });

    expect(services.documentFiles.listPaths()).toEqual(['drafts/world-1/entry-1/2.json']);
  });

  it('lists the drafts of all worlds, newest first', async () => {
    const services = await createDeviceWithDraft();
    services.advanceTime(1);
    await createDraftStore(services).saveDraft({ ...DRAFT, worldId: 'world-2' });

    const drafts = await createDraftStore(services).listDrafts();

    expect(drafts.map(({ worldId }) => worldId)).toEqual(['world-2', 'world-1']);
  });

  it('omits an unreadable draft from the list', async () => {
    const services = await createDeviceWithDraft();
    await services.documentFiles.writeText('drafts/world-1/entry-0/1.json', '{');

    expect(await createDraftStore(services).listDrafts()).toMatchObject([DRAFT]);
  });

  it('removes a draft whose save is still in progress', async () => {
    const store = createDraftStore(createFakeServices());

    await Promise.all([store.saveDraft(DRAFT), store.removeDraft('world-1', 'entry-1')]);

    expect(await store.readDraft('world-1', 'entry-1')).toBeNull();
  });

  it.each(FAULT_KINDS)('keeps a complete draft after %s at each call', async (kind) => {
    const runs = await runWithEachFault(kind, createDeviceWithDraft, (services) =>
      createDraftStore(services).saveDraft({ ...DRAFT, values: 'new' }),
    );

    const drafts = await Promise.all(
      runs.map(({ services }) => createDraftStore(services).readDraft('world-1', 'entry-1')),
    );
    expect(new Set(drafts.map((draft) => draft?.values))).toEqual(new Set(['old', 'new']));
  });
});
