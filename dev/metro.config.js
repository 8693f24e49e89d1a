const path = require('node:path');

const connect = require('connect');
const { getDefaultConfig } = require('expo/metro-config');
const serveStatic = require('serve-static');

function serveDirectory(directory) {
  return serveStatic(directory, { fallthrough: false });
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

// The page requests these files by name at run time, so they are served and not bundled.
config.server.enhanceMiddleware = (metroMiddleware) =>
  connect()
    .use(
      '/static/canvaskit',
      serveDirectory(path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'))),
    )
    .use('/static/pose', serveDirectory(path.dirname(require.resolve('@mediapipe/pose'))))
    .use('/static/sample', serveDirectory(path.join(__dirname, 'assets')))
    .use(metroMiddleware);

module.exports = config;
