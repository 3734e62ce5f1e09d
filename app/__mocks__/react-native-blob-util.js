// A disk and a network in memory, with the library's habits: bare paths only, sizes as strings in
// a listing, an error for a folder that exists, and any HTTP status resolving.
const FOLDER = 'folder';
const dirs = {DocumentDir: '/app/Documents', CacheDir: '/app/Caches'};
const disk = new Map([...Object.values(dirs), '/app/tmp'].map(path => [path, FOLDER]));
const requests = [];

const parentOf = path => path.slice(0, path.lastIndexOf('/'));

function read(path) {
  if (!disk.has(path)) throw new Error(`No such file '${path}'`);
  return disk.get(path);
}

function write(path, content) {
  read(parentOf(path));
  disk.set(path, content);
}

const fs = {
  dirs,
  exists: async path => disk.has(path),
  mkdir: async path => {
    if (disk.has(path)) throw new Error(`Folder '${path}' already exists`);
    write(path, FOLDER);
  },
  ls: async folder =>
    read(folder) &&
    [...disk.keys()]
      .filter(path => parentOf(path) === folder)
      .map(path => path.slice(folder.length + 1)),
  lstat: async folder =>
    (await fs.ls(folder)).map(filename => ({
      filename,
      size: String(read(`${folder}/${filename}`).length),
      lastModified: '1799280000000',
    })),
  stat: async path => ({size: read(path).length}),
  readFile: async (path, encoding) => read(path).toString(encoding),
  writeFile: async (path, data, encoding) => write(path, Buffer.from(data, encoding)),
  cp: async (from, to) => write(to, read(from)),
  mv: (from, to) => fs.cp(from, to).then(() => disk.delete(from)),
  unlink: async path => {
    for (const other of [...disk.keys()])
      if (`${other}/`.startsWith(`${path}/`)) disk.delete(other);
  },
};

const fetchWith = options => (method, url, headers, body) => {
  const listeners = [];
  const request = {
    method,
    url,
    headers,
    body,
    move: () => listeners.forEach(listener => listener(1, 2)),
  };
  const task = new Promise((resolve, reject) => {
    request.cancel = () => reject(new Error('canceled'));
    request.answer = (status, text, answerHeaders = {}) => {
      if (options.path) write(options.path, Buffer.from(text));
      resolve({info: () => ({status, headers: answerHeaders}), text: () => text});
    };
  });
  const listen = listener => (listeners.push(listener), task);
  requests.push(request);
  return Object.assign(task, {progress: listen, uploadProgress: listen, cancel: request.cancel});
};

export default {
  fs,
  fetch: fetchWith({}),
  config: options => ({fetch: fetchWith(options)}),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  ios: {excludeFromBackupKey: jest.fn(async () => undefined)},
  disk,
  requests,
};
