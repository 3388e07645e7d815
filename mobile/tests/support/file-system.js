// The part of expo-file-system that the app uses, over a Map. Uploads really go to the server.
const disk = new Map();

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get files() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.files.length > 0;
  }
  create() {}
  delete() {
    this.files.forEach((uri) => disk.delete(uri));
  }
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
    // As java.net.URI does on Android, since Expo's own escaping misses these.
    if (/[[\]^|]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }
  get contentUri() {
    return this.uri.replace('file://', 'content://app.goodword.FileSystemFileProvider');
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  write(bytes) {
    disk.set(this.uri, Buffer.from(bytes));
  }
  delete() {
    disk.delete(this.uri);
  }
  async copy(target) {
    target.write(disk.get(this.uri));
  }
  moveSync(target) {
    target.write(disk.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
  async upload(url, { fieldName, mimeType, headers, signal, onProgress }) {
    const form = new FormData();
    form.append(
      fieldName,
      new Blob([disk.get(this.uri)], { type: mimeType }),
      this.uri.split('/').pop(),
    );
    onProgress({ bytesSent: this.size / 2, totalBytes: this.size });
    const response = await fetch(url, { method: 'POST', body: form, headers, signal });
    return { status: response.status, body: await response.text() };
  }
}

module.exports = {
  disk,
  Directory,
  File,
  Paths: { cache: new Directory('file:///cache'), document: new Directory('file:///documents') },
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
};
