const { withPodfile } = require('expo/config-plugins');
const insert = require('./insert-lines.cjs');

// The ZIP library's own dependency is a pod, which patch-package cannot reach.
const PODFILE_LINES = `    zip_source = File.join(installer.sandbox.root, 'SSZipArchive/SSZipArchive/SSZipArchive.m')
    File.chmod(0o644, zip_source)
    File.binwrite(zip_source, File.binread(zip_source).sub(
      '(entry, name.fileSystemRepresentation,',
      '(entry, name.precomposedStringWithCanonicalMapping.UTF8String,'
    ))
`;

/** iOS would export accented names decomposed, and Godot on Windows or Linux would miss those files. */
module.exports = (config) =>
  withPodfile(config, insert(PODFILE_LINES, /(?<=post_install do \|installer\|\r?\n)/));
