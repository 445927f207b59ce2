// A stand-in for expo-file-system, after its type declarations, that keeps files in memory.
export const disk = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");

export const Paths = { document: "file:///documents", cache: "file:///cache" };
export const FileMode = { ReadOnly: "r" };

export class File {
  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split("/").at(-1);
  }

  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  #bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.get(this.uri);
  }

  async copy(destination) {
    disk.set(destination.uri, this.#bytes());
  }

  delete() {
    this.#bytes();
    disk.delete(this.uri);
  }

  open() {
    const bytes = this.#bytes();
    return {
      offset: 0,
      async readBytes(length) {
        return new Uint8Array(bytes.subarray(this.offset, this.offset + length));
      },
      close() {},
    };
  }
}

export class Directory {
  exists = true;

  constructor(...parts) {
    this.uri = join(parts);
  }

  create() {}

  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}
