import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildCharacter, buildWorld } from '../../../../dev/testing/builders';
import { createDraftStore, type DraftStore } from '../../../storage/drafts/draftStore';
import { createFormValues, type FormValues } from '../form/formValues';
import { createDraftWriter, DRAFT_INTERVAL_MS, type DraftWriter } from './createDraftWriter';
import { loadDraftValues } from './loadDraftValues';

const character = buildCharacter({ summary: 'Mapmaker', tags: ['royal'] });
const world = buildWorld({ characters: [character] });
const subject = { type: character.type, entryId: character.id };
const storedValues = createFormValues(world, subject);

let services: FakeServices;
let drafts: DraftStore;
let writer: DraftWriter;
let formValues: FormValues;
let writeCount: number;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  drafts = createDraftStore(services);
  formValues = storedValues;
  writeCount = 0;
  writer = createDraftWriter({
    drafts,
    worldId: world.id,
    subject,
    storedValues,
    getValues: () => formValues,
    onWritten: () => (writeCount += 1),
    onError: services.logError,
  });
});

afterEach(() => jest.useRealTimers());

function typeNotes(notes: string): void {
  formValues = { ...formValues, notes };
  writer.scheduleWrite();
}

function loadValues(currentWorld = world): Promise<FormValues | null> {
  return loadDraftValues(services, drafts, currentWorld, character.id);
}

describe('createDraftWriter', () => {
  it('writes during typing that never pauses', async () => {
    for (const notes of ['R', 'Ra']) {
      typeNotes(notes);
      await jest.advanceTimersByTimeAsync(DRAFT_INTERVAL_MS - 1);
    }

    expect(await loadValues()).toMatchObject({ notes: 'Ra' });
  });

  it('removes the draft when every change is undone', async () => {
    typeNotes('Raised');
    await writer.flush();

    typeNotes('');
    await writer.flush();

    expect(await loadValues()).toBeNull();
  });

  it('ignores a scheduled write after remove', async () => {
    typeNotes('Raised');

    await writer.remove();
    await jest.advanceTimersByTimeAsync(DRAFT_INTERVAL_MS);

    expect(await loadValues()).toBeNull();
  });

  it('removes the draft of a cancelled picker when the form closes', async () => {
    await writer.writeAwaitingImage();

    await writer.close();

    expect(await drafts.listDrafts()).toEqual([]);
  });

  it('keeps a draft that an unused form did not load', async () => {
    await drafts.saveDraft({ worldId: world.id, entryId: character.id, values: 7, imagePaths: [] });

    await writer.close();

    expect(await drafts.listDrafts()).toHaveLength(1);
  });

  it('protects the picked image from removal', async () => {
    formValues = { ...formValues, imagePath: 'images/world-1/new.jpg' };

    await writer.write();

    expect(await drafts.listDraftImagePaths(world.id)).toEqual(['images/world-1/new.jpg']);
  });

  it('passes a rejected write to onError', async () => {
    services.documentFiles.rejectWrites();
    typeNotes('Raised');

    await writer.flush();

    expect(services.loggedErrors).toHaveLength(1);
  });

  it('calls onWritten only for a write that succeeds', async () => {
    typeNotes('Raised');
    await writer.flush();
    services.documentFiles.rejectWrites();
    typeNotes('Raised above');

    await writer.flush();

    expect(writeCount).toBe(1);
  });
});

describe('loadDraftValues', () => {
  it('keeps later changes to the fields that the draft did not change', async () => {
    typeNotes('Raised');
    await writer.flush();

    const values = await loadValues(
      buildWorld({ characters: [{ ...character, tags: ['crown'] }] }),
    );

    expect(values).toMatchObject({ notes: 'Raised', tags: { items: ['crown'] } });
  });

  it('supplies every field of a permanently deleted entry', async () => {
    typeNotes('Raised');
    await writer.flush();

    expect(await loadValues(buildWorld())).toEqual({ ...storedValues, notes: 'Raised' });
  });

  it('adds the pending image to the draft that opened the picker', async () => {
    await writer.writeAwaitingImage();
    services.imagePicker.setPendingImage();

    const values = await loadValues();

    expect(services.documentFiles.listPaths()).toContain(values?.imagePath);
  });

  it('does not add the pending image to another draft', async () => {
    typeNotes('Raised');
    await writer.flush();
    services.imagePicker.setPendingImage();

    expect(await loadValues()).toMatchObject({ imagePath: null });
  });

  it('resolves to null for a draft with an unknown structure', async () => {
    await drafts.saveDraft({ worldId: world.id, entryId: character.id, values: 7, imagePaths: [] });

    expect(await loadValues()).toBeNull();
  });
});
