import { describePhotoStoreContract } from '../photo-store-contract.ts';
import { createMemoryPhotoStore } from './memory-photo-store.ts';

const createStore = () => createMemoryPhotoStore({ getNowMs: Date.now });

describePhotoStoreContract('in-memory photo store', {
  createStore,
  createUnwritableStore() {
    const store = createStore();
    store.setFull(true);
    return store;
  },
});
