import {
  buildExport,
  DEV_EXPORT,
  PRODUCTION_EXPORT,
  startExportServer,
} from '../../browser/webExports';

export default async function serveWebExports() {
  const stopServers = [];
  for (const webExport of [DEV_EXPORT, PRODUCTION_EXPORT]) {
    await buildExport(webExport);
    stopServers.push(await startExportServer(webExport));
  }
  return () => stopServers.forEach((stopServer) => stopServer());
}
