import { readFile } from 'node:fs/promises';
import type { Device } from './device';
import { pressButton } from './flows';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses the button that opens a picker, and picks `file` or the file at that path. */
export async function chooseFile(device: Device, buttonName: string, file: TestFile | string) {
  const chooser = device.page.waitForEvent('filechooser');
  await pressButton(device, buttonName);
  await (await chooser).setFiles(file);
}

export async function attachFile(
  device: Device,
  picker: 'File' | 'Photo',
  file: TestFile | string,
) {
  await pressButton(device, 'Attach');
  await chooseFile(device, picker, file);
}

export async function sendFile(device: Device, picker: 'File' | 'Photo', file: TestFile) {
  await attachFile(device, picker, file);
  await pressButton(device, 'Send');
}

/** Presses a button that opens or saves a file. In the preview, both are downloads. */
export async function exportFile(device: Device, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    pressButton(device, buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
