import {clear, delMany, getMany, keys, setMany} from 'idb-keyval';

export const indexedDbDisk = {
  getMany,
  setMany,
  deleteMany: delMany,
  listKeys: keys,
  clear,
};
