import { vi } from 'vitest';

/** The contents of the mocked file system, by URI. */
export const storedFiles = new Map<string, Buffer>();

export const JAVA_HEAP_BYTES = 2_000_000;

function allocateInJavaHeap(bytes: Buffer) {
  if (bytes.length > JAVA_HEAP_BYTES) throw new Error('java.lang.OutOfMemoryError');
  return bytes;
}

function openHandle(bytes: Buffer) {
  let offset = 0;
  function readBytes(length: number) {
    const chunk = bytes.subarray(offset, offset + length);
    offset += chunk.length;
    return allocateInJavaHeap(chunk);
  }
  return { readBytes, close: vi.fn() };
}

class File {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get size() {
    return storedFiles.get(this.uri).length;
  }

  create = () => storedFiles.set(this.uri, Buffer.alloc(0));
  write = (bytes) => storedFiles.set(this.uri, Buffer.from(bytes));
  bytes = async () => allocateInJavaHeap(storedFiles.get(this.uri));
  open = () => openHandle(storedFiles.get(this.uri));
  base64 = async () => storedFiles.get(this.uri).toString('base64');
  delete = () => storedFiles.delete(this.uri);
}

class Directory {
  fileUris: string[];

  constructor(...segments: string[]) {
    this.fileUris = [...storedFiles.keys()].filter((uri) => uri.startsWith(`${segments.join('/')}/`));
  }

  get exists() {
    return this.fileUris.length > 0;
  }

  delete = () => this.fileUris.forEach((uri) => storedFiles.delete(uri));
}

export const fileSystemMock = { File, Directory, FileMode: { ReadOnly: 'r' }, Paths: { cache: 'cache' } };

/** A saved image holds a description of itself, such as "jpeg 1024x768". */
function createImage({ width, height }) {
  async function saveAsync({ format }) {
    const uri = `cache/saved.${format}`;
    storedFiles.set(uri, Buffer.from(`${format} ${width}x${height}`));
    return { uri };
  }
  return { width, height, saveAsync, release: vi.fn() };
}

export const decodeImage = vi.fn(async () => ({ width: 4000, height: 3000 }));

function manipulate() {
  let targetSize;
  const context = {
    resize(size) {
      targetSize = size;
      return context;
    },
    renderAsync: async () => createImage({ ...(await decodeImage()), ...targetSize }),
    release: vi.fn(),
  };
  return context;
}

export const imageManipulatorMock = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

export function resetMediaMocks() {
  storedFiles.clear();
  vi.resetAllMocks();
}
