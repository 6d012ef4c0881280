// Preloaded into the Firebase CLI. With --inspect-functions, the CLI sends the function's name over
// IPC and then the request over HTTP. On a reused connection the request can be read first, and the
// previous function then handles it. A new connection is always read after the IPC message.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
