import { LOOPBACK_HOST } from '@/dev/endpoints';

import { serveExport } from './staticServer';
import { EXPO_ENVIRONMENT, runCommand } from '../emulator/commands';

export interface WebExport {
  projectDirectory: string;
  port: number;
  settings?: Record<string, string>;
}

const OUTPUT_DIRECTORY = 'dist/test';

export const DEV_EXPORT: WebExport = { projectDirectory: 'dev', port: 8091 };

/** Tests only boot this export. Signed out, it makes no Firebase request. */
export const PRODUCTION_EXPORT: WebExport = {
  projectDirectory: '.',
  port: 8092,
  settings: {
    FIREBASE_API_KEY: 'unused',
    FIREBASE_PROJECT_ID: 'demo-unused',
    FIREBASE_APP_ID: 'unused',
  },
};

export function getExportDirectory({ projectDirectory }: WebExport): string {
  return `${projectDirectory}/${OUTPUT_DIRECTORY}`;
}

export function getExportUrl({ port }: WebExport): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Exports must be built one at a time, because NativeWind shares a cache between them. */
export async function buildExport({ projectDirectory, settings }: WebExport): Promise<void> {
  if (process.env.REUSE_EXPORTS) return;
  await runCommand(
    ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, projectDirectory],
    {
      environment: { ...EXPO_ENVIRONMENT, ...settings },
    },
  );
}

export function startExportServer(webExport: WebExport): Promise<() => void> {
  return serveExport(getExportDirectory(webExport), webExport.port);
}
