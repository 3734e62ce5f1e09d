// Named databases in memory, held to Android's limits.
const {memoize} = require('es-toolkit');
const {memoryStorage} = require('../../../dev/fakes/memoryStorage');

exports.createAsyncStorage = memoize(() => {
  const storage = memoryStorage();
  return {
    ...storage,
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({[key]: value}),
  };
});
