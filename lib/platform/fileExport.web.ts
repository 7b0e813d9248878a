const PRINT_FRAME_ID = 'print-frame';

export function deleteExportedFiles(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

export async function exportJson(baseName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = `${baseName}.json`;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Prints from a frame, because in a browser expo-print ignores `html` and prints the page. */
export async function exportPdf(baseName: string, html: string): Promise<void> {
  deleteExportedFiles();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.title = baseName;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
