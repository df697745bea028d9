// `npm start`: local mode, with its data in the checkout.
import './setup.js';

process.env.DATA_DIR ||= '.data';
process.argv.splice(2, 0, 'local');
await import('../dist/server/cli.js');
