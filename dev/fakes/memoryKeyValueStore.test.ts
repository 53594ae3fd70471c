import { createMemoryKeyValueStore } from './memoryKeyValueStore';

describe('createMemoryKeyValueStore', () => {
  it('keeps the previous value after a rejected write', async () => {
    const store = createMemoryKeyValueStore();
    store.rejectWrites({ afterWriteCount: 1 });
    await store.setItem('key', 'first');

    await expect(store.setItem('key', 'second')).rejects.toThrow('disk is full');

    expect(await store.getItem('key')).toBe('first');
  });

  it('can keep a rejected value readable, like iOS', async () => {
    const store = createMemoryKeyValueStore();
    store.rejectWrites({ keepsRejectedValue: true });

    await expect(store.setItem('key', 'value')).rejects.toThrow('disk is full');

    expect(await store.getItem('key')).toBe('value');
  });

  it('fails to read more than 2 MB of UTF-8, like Android', async () => {
    const store = createMemoryKeyValueStore();

    await store.setItem('key', 'あ'.repeat(700_000));

    await expect(store.getItem('key')).rejects.toThrow('exceeds');
  });
});
