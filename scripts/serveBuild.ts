import { createServer } from 'node:http';
import sirv from 'sirv';

const [directory, port] = process.argv.slice(2);

createServer(sirv(directory, { single: true, etag: true })).listen(Number(port), '127.0.0.1');
