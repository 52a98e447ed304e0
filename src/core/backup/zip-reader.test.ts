import { requireFound } from '@/core/refusal';
import { FakeFiles } from '@test/fakes/fake-files';

import { findCentralDirectory, listZipEntries } from './zip-reader';
import { createZipWriter } from './zip-writer';

describe('findCentralDirectory', () => {
  it('follows the ZIP64 record that the writer adds above 65,535 entries', async () => {
    const files = new FakeFiles();
    const exportFile = await files.createExportFile('many.zip');
    const writer = createZipWriter(exportFile);
    for (let index = 0; index < 65_536; index += 1) {
      await writer.addPhoto(`${index}.jpg`, new Uint8Array());
    }
    await writer.writeCentralDirectory();
    files.pickedBytes = new Uint8Array(files.readExport(exportFile.uri));
    const file = requireFound((await files.pickFile()) ?? undefined);

    const directory = await findCentralDirectory(file);

    expect(directory && (await listZipEntries(file, directory)).length).toBe(65_536);
  });
});
