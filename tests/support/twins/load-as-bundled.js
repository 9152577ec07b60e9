import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import vm from 'node:vm';
import { transformFileSync } from '@babel/core';
import { REPOSITORY } from '../../../tools/setup/programs.js';

const nodeRequire = createRequire(import.meta.url);
const CORE = path.join(REPOSITORY, 'core');
const compiled = new Map();

function compile(file, os) {
  const caller = { name: 'metro', bundler: 'metro', platform: os, engine: 'hermes', isDev: false };
  const key = `${os} ${file}`;
  if (!compiled.has(key)) {
    compiled.set(
      key,
      transformFileSync(file, { cwd: REPOSITORY, envName: 'production', caller }).code,
    );
  }
  return compiled.get(key);
}

/**
 * Gives `load(path)`, which resolves and compiles app code as Metro does for `os` ('ios', 'android'
 * or 'web'). `packages` maps a package's name to its stand-in, or to a source path to load.
 */
export function createLoader(os, { packages = {}, globals = {} }) {
  const endings = [os === 'web' ? '.web.js' : '.native.js', '.js', '.ts', '/index.ts'];
  const modules = new Map();

  function load(name, from = REPOSITORY) {
    const file = endings.map((ending) => path.resolve(from, name + ending)).find(fs.existsSync);
    if (file.startsWith(CORE)) return nodeRequire(file);
    if (!modules.has(file)) {
      const require = (wanted) => {
        if (wanted.startsWith('.') && !packages[wanted]) return load(wanted, path.dirname(file));
        const standIn = packages[wanted];
        return typeof standIn === 'string' ? load(standIn) : (standIn ?? nodeRequire(wanted));
      };
      const scope = { exports: {}, require, ...globals };
      modules.set(file, scope.exports);
      vm.compileFunction(compile(file, os), Object.keys(scope), { filename: file })(
        ...Object.values(scope),
      );
    }
    return modules.get(file);
  }
  return load;
}
