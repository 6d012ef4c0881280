import { File, Paths } from 'expo-file-system';

/** Creates a file in the in-memory file system of expo-file-system's mock. */
export function createFile(name, content, directory = Paths.cache) {
  const file = new File(directory, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}
