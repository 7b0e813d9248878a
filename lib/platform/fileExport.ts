import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_MM } from '@/domain/agreement/stylesheet';

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = (PAGE_MARGIN_MM / 25.4) * 72;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** An export outlives its share sheet, because the receiving app may read it later. */
export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

function prepareExportFile(fileName: string): File {
  deleteExportedFiles();
  getExportDirectory().create();
  return new File(getExportDirectory(), fileName);
}

export async function exportJson(baseName: string, json: string): Promise<void> {
  const file = prepareExportFile(`${baseName}.json`);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export async function exportPdf(baseName: string, html: string): Promise<void> {
  // Android takes the margins from the stylesheet, and iOS from this option.
  const margins = {
    top: MARGIN_POINTS,
    right: MARGIN_POINTS,
    bottom: MARGIN_POINTS,
    left: MARGIN_POINTS,
  };
  const { uri } = await printToFileAsync({ html, margins, ...A4_POINTS });
  const file = prepareExportFile(`${baseName}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
