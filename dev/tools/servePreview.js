const http = require('node:http');
const path = require('node:path');
const handleRequest = require('serve-handler');

const port = Number(process.argv[2]);
const config = { public: path.resolve(__dirname, '../dist') };

http.createServer((request, response) => handleRequest(request, response, config)).listen(port, '127.0.0.1');
