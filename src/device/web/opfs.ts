import type { Area, WalletPath } from '../../types/device';

export async function folderOf(
  area: Area,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(area, options);
}

export function splitPath(path: WalletPath): { area: Area; name: string } {
  const slash = path.indexOf('/');
  return { area: path.slice(0, slash) as Area, name: path.slice(slash + 1) };
}

export async function handleOf(
  path: WalletPath,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { area, name } = splitPath(path);
  return (await folderOf(area, options)).getFileHandle(name, options);
}

/** A reference to the bytes on disk; nothing is read yet. */
export async function fileAt(path: WalletPath): Promise<File> {
  return (await handleOf(path)).getFile();
}

export async function readRange(
  file: Blob,
  start: number,
  length: number,
): Promise<Uint8Array> {
  return new Uint8Array(await file.slice(start, start + length).arrayBuffer());
}

/** Null when the file or folder is absent. Any other failure stays a failure. */
export async function unlessAbsent<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}
