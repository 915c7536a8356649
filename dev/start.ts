import path from 'node:path';
import {parseArgs} from 'node:util';
import {startDevBackend} from './backend/startDevBackend';

const {values: options} = parseArgs({
  options: {
    port: {type: 'string', default: '5173'},
    'backend-port': {type: 'string', default: '8787'},
    /** `development` or `production`: serves one bundle instead of live modules. */
    bundle: {type: 'string'},
  },
});

const startPreview = async () => {
  // Vite reads NODE_ENV when it loads, to choose React's build.
  process.env.NODE_ENV = options.bundle ?? 'development';
  process.env.VITE_HAS_DEV_BACKEND = String(!process.env.BACKEND_URL);
  const vite = await import('vite');
  const backendUrl =
    process.env.BACKEND_URL ??
    (await startDevBackend({port: Number(options['backend-port'])})).url;
  const config = {
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    mode: process.env.NODE_ENV,
  };
  const serverOptions = {
    host: '127.0.0.1',
    port: Number(options.port),
    strictPort: true,
    proxy: {
      '/api/': {
        target: backendUrl,
        changeOrigin: true,
        rewrite: (url: string) => url.slice('/api'.length),
      },
    },
  };

  if (options.bundle) {
    await vite.build(config);
    await vite.preview({...config, preview: serverOptions});
  } else {
    await (
      await vite.createServer({...config, server: serverOptions})
    ).listen();
  }
  console.log(`Daysworth: http://127.0.0.1:${options.port}`);
  console.log(`Backend:   ${backendUrl}`);
};

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
