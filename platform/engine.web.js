import { createStore } from 'zustand/vanilla';
import { callHost, tellHost } from './host-link';

// The host's Godot often draws in software, where every pixel costs.
const MAX_PIXELS_PER_POINT = 1.5;

/** The latest frame, as host/relay-packets.js describes it, or null while no engine runs. */
export const frames = createStore(() => ({ frame: null }));

let run = null;

function endRun(ended) {
  ended?.abort();
  if (run !== ended) return;
  run = null;
  frames.setState({ frame: null });
}

export const engine = {
  async start({ packPath, args = [], onMessage, onExit }) {
    if (run) throw new Error('The engine is already running.');
    const own = (run = new AbortController());
    function exit(end) {
      endRun(own);
      onExit?.(end);
    }
    const events = {
      onMessage,
      onExit: exit,
      onHostGone: (reason) => exit({ crashed: true, reason }),
      onFrame: (frame) => frames.setState({ frame }),
    };
    try {
      await callHost('engine.start', [packPath, args], {
        events,
        signal: own.signal,
        isLasting: true,
      });
    } catch (error) {
      endRun(own);
      throw error;
    }
    requestFrame();
  },

  async stop() {
    const own = run;
    if (own) await callHost('engine.stop').finally(() => endRun(own));
  },

  send: (json) => tellHost('engine.send', json),
  setPaused: (isPaused) => tellHost('engine.setPaused', isPaused),

  resize({ width, height }) {
    const scale = Math.min(window.devicePixelRatio, MAX_PIXELS_PER_POINT);
    tellHost('engine.resize', { width: width * scale, height: height * scale });
  },
};

/** The engine sends one frame for each request, so a slow page is never flooded. */
export const requestFrame = () => tellHost('engine.requestFrame');
