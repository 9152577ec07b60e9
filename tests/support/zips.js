import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';

/** An uncompressed ZIP of `[name, text, options]` entries; one without text is a folder. */
export function zipOf(entries, archiveOptions) {
  const archive = new yazl.ZipFile();
  for (const [name, text, options] of entries) {
    if (text === undefined) archive.addEmptyDirectory(name);
    else archive.addBuffer(Buffer.from(text), name, { compress: false, ...options });
  }
  archive.end(archiveOptions);
  return buffer(archive.outputStream);
}
