import path from 'node:path';
import {startDevBackend} from './backend/startDevBackend';

export interface PreviewOptions {
  /** 0 picks a free port for a bundle or the backend. */
  port: number;
  backendPort: number;
  /** `development` or `production`: serves one bundle instead of live modules. */
  bundle?: string;
}

/** Serves the preview and, unless BACKEND_URL is set, the dev backend, until the process exits. */
export const startPreview = async ({
  port,
  backendPort,
  bundle,
}: PreviewOptions) => {
  const mode = bundle ?? 'development';
  // Vite reads NODE_ENV when it loads, to choose React's build.
  process.env.NODE_ENV = mode;
  process.env.VITE_HAS_DEV_BACKEND = String(!process.env.BACKEND_URL);
  const vite = await import('vite');

  const backendUrl =
    process.env.BACKEND_URL || (await startDevBackend({port: backendPort})).url;
  const config = {
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    mode,
  };
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: backendUrl,
        changeOrigin: true,
        rewrite: (url: string) => url.slice('/api'.length),
      },
    },
  };

  if (bundle) {
    await vite.build(config);
  }
  const server = bundle
    ? await vite.preview({...config, preview: serverOptions})
    : await (
        await vite.createServer({...config, server: serverOptions})
      ).listen();
  return {
    url: new URL(server.resolvedUrls!.local[0]!).origin,
    backendUrl,
    outputDirectory: server.config.build.outDir,
  };
};
