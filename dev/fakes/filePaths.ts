function toDirectoryPrefix(directory: string): string {
  return directory === '' || directory.endsWith('/') ? directory : `${directory}/`;
}

/** Returns the names of the direct children of `directory`, given the paths of all files. */
export function listChildNames(filePaths: Iterable<string>, directory: string): string[] {
  const prefix = toDirectoryPrefix(directory);
  const childNames = [...filePaths]
    .filter((filePath) => filePath.startsWith(prefix))
    .map((filePath) => filePath.slice(prefix.length).replace(/\/.*/, ''));
  return [...new Set(childNames)];
}

/** Returns the members of `filePaths` that equal `path` or are inside the directory `path`. */
export function listPathsWithin(filePaths: Iterable<string>, path: string): string[] {
  const prefix = toDirectoryPrefix(path);
  return [...filePaths].filter((filePath) => filePath === path || filePath.startsWith(prefix));
}
