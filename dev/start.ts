import {parseArgs} from 'node:util';
import {startPreview} from './startPreview';

const {values: options} = parseArgs({
  options: {
    port: {type: 'string', default: '5173'},
    'backend-port': {type: 'string', default: '8787'},
    bundle: {type: 'string'},
  },
});

startPreview({
  port: Number(options.port),
  backendPort: Number(options['backend-port']),
  bundle: options.bundle,
}).then(
  ({url, backendUrl}) => {
    console.log(`Daysworth: ${url}`);
    console.log(`Backend:   ${backendUrl}`);
  },
  (error: Error) => {
    console.error(
      `${error.message}\nTo use other ports: npm run dev -- --port N --backend-port N`,
    );
    process.exit(1);
  },
);
