// The subset of expo-file-system that the adapters use, in memory. Like the library, it throws
// when an entry or its parent directory is missing.

export const Paths = { document: 'file:///document', cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

const bytesByUri = new Map<string, Uint8Array>();
const directoryUris = new Set<string>();

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function joinUri(parts: (Directory | string)[]): string {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

function assertExists(entry: Directory | File): void {
  if (!entry.exists) {
    throw new Error(`${entry.uri} does not exist`);
  }
}

export function resetFileSystem(): void {
  bytesByUri.clear();
  directoryUris.clear();
}

export function seedFile(uri: string, bytes: number[] = []): void {
  directoryUris.add(getParentUri(uri));
  bytesByUri.set(uri, Uint8Array.from(bytes));
}

export function listFileUris(): string[] {
  return [...bytesByUri.keys()];
}

export class Directory {
  readonly uri: string;

  constructor(...parts: (Directory | string)[]) {
    this.uri = joinUri(parts);
  }

  get exists(): boolean {
    return directoryUris.has(this.uri);
  }

  create(): void {
    directoryUris.add(this.uri);
  }

  list(): File[] {
    return listFileUris()
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete(): void {
    assertExists(this);
    this.list().forEach((file) => file.delete());
    directoryUris.delete(this.uri);
  }
}

class FileHandle {
  offset = 0;
  close = jest.fn();

  constructor(private readonly file: File) {}

  readBytes(length: number): Uint8Array {
    return this.file.bytesSync().slice(this.offset, this.offset + length);
  }

  writeBytes(bytes: Uint8Array): void {
    this.file.write(Uint8Array.of(...this.file.bytesSync(), ...bytes));
  }
}

export class File {
  static pickFileAsync = jest.fn();
  uri: string;

  constructor(...parts: (Directory | string)[]) {
    this.uri = joinUri(parts);
  }

  get exists(): boolean {
    return bytesByUri.has(this.uri);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get size(): number {
    return this.bytesSync().length;
  }

  bytesSync(): Uint8Array {
    assertExists(this);
    return bytesByUri.get(this.uri) ?? new Uint8Array();
  }

  async bytes(): Promise<Uint8Array> {
    return this.bytesSync();
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    const parent = new Directory(getParentUri(this.uri));
    if (intermediates) {
      parent.create();
    }
    assertExists(parent);
    if (this.exists && !overwrite) {
      throw new Error(`${this.uri} already exists`);
    }
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    bytesByUri.set(this.uri, bytes);
  }

  open(): FileHandle {
    assertExists(this);
    return new FileHandle(this);
  }

  delete(): void {
    assertExists(this);
    bytesByUri.delete(this.uri);
  }

  async copy(target: File, { overwrite = false } = {}): Promise<void> {
    target.create({ overwrite });
    target.write(this.bytesSync());
  }

  async move(destination: Directory | File, options = {}): Promise<void> {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }
}
