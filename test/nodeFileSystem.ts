/** The part of expo-file-system that packs use, on Node's file system. URIs are percent-encoded. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  constructor(parent, ...names) {
    this.path = path.join(fileURLToPath(parent.uri), ...names);
    this.name = path.basename(this.path);
    this.uri = pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  bytes() {
    return fs.promises.readFile(this.path);
  }

  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
}

/** A test sets `document` to `{ uri }`. */
export const Paths = { document: null, availableDiskSpace: 0 };
