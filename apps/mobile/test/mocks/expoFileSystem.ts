import type { DownloadOptions } from 'expo-file-system';

export const Paths = { document: '' };

/** The disk. It holds the sizes of files, not their content. */
export const fileSizesByUri = new Map<string, number>();
const directoryUris = new Set<string>();

export function resetFileSystem(): void {
  Paths.document = 'file:///original/Documents';
  fileSizesByUri.clear();
  directoryUris.clear();
}

/** Moves the documents directory with its content, as an iOS app update does. */
export function moveDocumentsDirectory(newUri: string): void {
  for (const [uri, size] of [...fileSizesByUri]) {
    fileSizesByUri.delete(uri);
    fileSizesByUri.set(uri.replace(Paths.document, newUri), size);
  }
  for (const uri of [...directoryUris]) {
    directoryUris.delete(uri);
    directoryUris.add(uri.replace(Paths.document, newUri));
  }
  Paths.document = newUri;
}

export class Directory {
  readonly uri: string;

  constructor(parentUri: string, name: string) {
    this.uri = `${parentUri}/${name}/`;
  }

  get exists(): boolean {
    return directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) {
      throw new Error(`Directory ${this.uri} already exists`);
    }
    directoryUris.add(this.uri);
  }

  list(): File[] {
    if (!this.exists) {
      throw new Error(`Directory ${this.uri} does not exist`);
    }
    return [...fileSizesByUri.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(this, uri.slice(this.uri.length)));
  }
}

export class File {
  static readonly downloadFileAsync = jest.fn<Promise<File>, [string, File, DownloadOptions]>();

  constructor(
    private readonly directory: Directory,
    public name: string,
  ) {}

  get uri(): string {
    return this.directory.uri + this.name;
  }

  get exists(): boolean {
    return fileSizesByUri.has(this.uri);
  }

  get size(): number {
    return fileSizesByUri.get(this.uri) ?? 0;
  }

  delete(): void {
    if (!fileSizesByUri.delete(this.uri)) {
      throw new Error(`File ${this.uri} does not exist`);
    }
  }

  /** Like the native method, this makes the instance refer to `newName`. */
  rename(newName: string): void {
    const { size } = this;
    this.delete();
    this.name = newName;
    fileSizesByUri.set(this.uri, size);
  }
}
