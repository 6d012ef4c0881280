// An in-memory stand-in for the calls that the tests cause. Times are stored as epoch milliseconds,
// queries ignore ordering and limits, and a listener gets one snapshot.

const documentsByPath = new Map();
const METADATA = { fromCache: false, hasPendingWrites: false };

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operand) => operand.includes(value),
};

export function replaceDocuments(documents) {
  documentsByPath.clear();
  for (const [path, data] of Object.entries(documents)) documentsByPath.set(path, data);
}

export class Timestamp {
  static now = () => Date.now();
  static fromMillis = (time) => time;
}

export function initializeFirestore() {
  return { segments: [] };
}

export async function terminate() {}

export function doc(parent, ...segments) {
  return { segments: [...parent.segments, ...segments] };
}

export function collection(parent, ...segments) {
  return { ...doc(parent, ...segments), filters: [] };
}

export function query(source, ...filters) {
  return { ...source, filters: [...source.filters, ...filters] };
}

// The stand-in never joins reads, so identity is enough.
export const queryEqual = Object.is;
export const refEqual = Object.is;

export function where(field, operator, operand) {
  return (data) => OPERATORS[operator](data[field], operand);
}

export function and(...filters) {
  return (data) => filters.every((filter) => filter(data));
}

export function or(...filters) {
  return (data) => filters.some((filter) => filter(data));
}

function ignoreConstraint() {
  return () => true;
}

export { ignoreConstraint as documentId, ignoreConstraint as limit, ignoreConstraint as orderBy };

function createDocumentSnapshot(path) {
  const data = documentsByPath.get(path);
  return {
    id: path.split('/').at(-1),
    metadata: METADATA,
    exists: () => data !== undefined,
    data: () => data,
    get: (field) => data[field],
  };
}

function createQuerySnapshot({ segments, filters }) {
  const docs = [...documentsByPath]
    .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === segments.join('/'))
    .filter(([, data]) => and(...filters)(data))
    .map(([path]) => createDocumentSnapshot(path));
  return {
    docs,
    size: docs.length,
    metadata: METADATA,
    docChanges: () => docs.map((snapshot) => ({ type: 'added', doc: snapshot })),
  };
}

async function readSnapshot(source) {
  return source.filters
    ? createQuerySnapshot(source)
    : createDocumentSnapshot(source.segments.join('/'));
}

export { readSnapshot as getDocFromServer, readSnapshot as getDocsFromServer };

export async function getCountFromServer(source) {
  return { data: () => ({ count: createQuerySnapshot(source).size }) };
}

export async function updateDoc({ segments }, changes) {
  Object.assign(documentsByPath.get(segments.join('/')), changes);
}

export function runTransaction(_db, runUpdates) {
  return runUpdates({ get: readSnapshot, update: updateDoc });
}

export function onSnapshot(source, _options, { next }) {
  const timer = setTimeout(() => readSnapshot(source).then(next));
  return () => clearTimeout(timer);
}
