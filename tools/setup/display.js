import { spawn } from 'node:child_process';
import { UserError } from '../../core/errors.js';
import { canInstallPackages, installPackage } from './debian.js';
import { findProgram } from './programs.js';

// The shell ends Xvfb when its input closes, which happens however this process ends.
const UNTIL_INPUT_CLOSES = '"$@" & exec >&-; read _; kill $!';
const XVFB_ARGS = [
  '-displayfd',
  '1',
  '-screen',
  '0',
  '3200x2200x24',
  '-nolisten',
  'tcp',
  '-noreset',
];

function startXvfb(xvfb) {
  const shell = spawn('sh', ['-c', UNTIL_INPUT_CLOSES, 'sh', xvfb, ...XVFB_ARGS], {
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  return new Promise((resolve, reject) => {
    shell.stdout.once('end', () => reject(new UserError('The virtual display did not start.')));
    shell.stdout.once('data', (number) => {
      for (const handle of [shell, shell.stdin, shell.stdout]) handle.unref();
      resolve(`:${String(number).trim()}`);
    });
  });
}

async function findDisplay() {
  const hasDesktop =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
  if (!hasDesktop && !findProgram('Xvfb') && canInstallPackages()) await installPackage('xvfb');
  const xvfb = process.platform === 'linux' && findProgram('Xvfb');
  if (xvfb) {
    return {
      args: ['--display-driver', 'x11', ...(hasDesktop ? [] : ['--audio-driver', 'Dummy'])],
      // With DRI_PRIME set, Godot skips its slow search for a second graphics card.
      env: { DISPLAY: await startXvfb(xvfb), DRI_PRIME: '0' },
    };
  }
  if (hasDesktop) return { args: [], env: {} };
  throw new UserError('Godot needs a display. Install Xvfb (the package is usually named xvfb).');
}

let display;

/**
 * Godot's `{ args, env }` for drawing: on a virtual display that lasts as long as this process,
 * or, where there is no Xvfb, in a window of its own on the desktop.
 */
export const setUpDisplay = () => (display ??= findDisplay());
