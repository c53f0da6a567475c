// The part of expo-file-system that the native services use, in memory.
import { basename } from "node:path";

export const contentsByUri = new Map();

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join("/");
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
    this.name = basename(this.uri);
  }
  get exists() {
    return contentsByUri.has(this.uri);
  }
  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }
  create() {
    this.write("");
  }
  write(content, { append } = {}) {
    const parts = append ? [contentsByUri.get(this.uri)] : [];
    contentsByUri.set(this.uri, Buffer.concat([...parts, Buffer.from(content)]));
  }
  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`uri ${this.uri} does not exist`);
  }
  async base64() {
    return contentsByUri.get(this.uri).toString("base64");
  }
  async copy(destination) {
    destination.write(contentsByUri.get(this.uri));
  }
  async move(destination) {
    await this.copy(destination);
    this.delete();
  }
  open() {
    const handle = {
      offset: 0,
      close: () => {},
      readBytes: (length) =>
        new Uint8Array(contentsByUri.get(this.uri).subarray(handle.offset, handle.offset + length)),
      writeBytes: (bytes) => {
        const content = contentsByUri.get(this.uri);
        this.write(
          Buffer.concat([
            content.subarray(0, handle.offset),
            bytes,
            content.subarray(handle.offset + bytes.length),
          ]),
        );
        handle.offset += bytes.length;
      },
    };
    return handle;
  }
}

export class Directory {
  exists = true;
  constructor(...parts) {
    this.uri = joinUri(parts);
    this.name = basename(this.uri);
  }
  create() {}
  list() {
    return [...contentsByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory("file:///app%20data/documents"),
  cache: new Directory("file:///app%20data/cache"),
  availableDiskSpace: 1e10,
};
export const FileMode = { ReadOnly: "r", ReadWrite: "rw" };
export const UploadType = { MULTIPART: 1 };
