import { exportWebBuild } from './web/export';
import { serveWebBuild } from './web/serve';

const DEFAULT_PORT = 8080;

async function main(): Promise<void> {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`);
  }
  const { url } = await serveWebBuild(exportWebBuild(), port);
  console.log(`Wheel Alignment is running on simulated sensors at ${url} (Ctrl+C stops it)`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? 'That port is in use. Set PORT to another one.' : error.message,
  );
  process.exitCode = 1;
});
