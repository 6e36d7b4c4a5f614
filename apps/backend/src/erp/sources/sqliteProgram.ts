/**
 * The program that reads a SQLite ERP. The driver is synchronous, so it runs in a process of its own, which can't stall
 * requests and can be ended in mid-query. It is kept as text so that it needs no file beside the bundled server.
 */
export const SQLITE_PROGRAM = `
const Database = require(process.argv[1]);

const BATCH_ROWS = 4000;

let database;
let cursor;

function hashText(text) {
  let hash = text.length;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return Math.imul(hash, 0x85ebca6b) >>> 0;
}

const commands = {
  begin(path) {
    database = new Database(path, { readonly: true, fileMustExist: true, timeout: 10_000 });
    database.function('msd_hash', { deterministic: true }, hashText);
    database.exec('BEGIN; SELECT count(*) FROM sqlite_master');
  },
  end() {
    cursor?.return();
    database?.close();
  },
  columns: (sql) => database.prepare(sql).columns(),
  rows: (sql) => database.prepare(sql).all(),
  open(sql) {
    cursor?.return();
    cursor = database.prepare(sql).pluck().iterate();
  },
  fetch() {
    const lines = [];
    while (lines.length < BATCH_ROWS) {
      const { done, value } = cursor.next();
      if (done) break;
      lines.push(value);
    }
    return lines;
  },
};

function answer({ command, argument }) {
  try {
    return { result: commands[command](argument) };
  } catch (error) {
    return { error: error.message };
  }
}

process.on('message', (request) => process.send(answer(request), () => {}));
// Ctrl+C reaches the whole process group; the server decides when this process ends.
process.on('SIGINT', () => {});
`;
