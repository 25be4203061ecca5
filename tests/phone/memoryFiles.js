/** The files by address. */
export const disk = new Map();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

const addressOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class File {
  constructor(...parts) {
    this.uri = addressOf(parts);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return Buffer.byteLength(this.textSync());
  }
  textSync() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return disk.get(this.uri);
  }
  async bytes() {
    return new Uint8Array(Buffer.from(this.textSync()));
  }
  write(text) {
    disk.set(this.uri, text);
  }
  moveSync(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    disk.set(target.uri, this.textSync());
    disk.delete(this.uri);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = addressOf(parts);
  }
  get contents() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  delete() {
    this.contents.forEach((uri) => disk.delete(uri));
  }
}
