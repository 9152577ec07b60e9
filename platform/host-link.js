// The browser build's line to the desktop host, which stands in for the phone. Only web twins
// import it. Calls share one socket and do not wait for each other.
import { decodeHostPacket, encodeHostPacket } from '../core/adapters/host-packets';
import { UserError } from '../core/errors';

const HOST_GONE = 'The desktop host is not running. Run "npm start" again, then retry.';

// By call id: `{ resolve, reject, events, isLasting }`.
const calls = new Map();
let lastId = 0;
let connection = null;
let facts = null;

/** `{ token, folders }`, known from the first `connectHost()` on. */
export const hostFacts = () => facts;

function receive({ data }) {
  const [{ id, event, error, value }, bytes] = decodeHostPacket(data);
  const call = calls.get(id);
  if (!call) return;
  if (event) return call.events?.[event]?.(bytes ?? value);
  if (error || !call.isLasting) calls.delete(id);
  if (!error) return call.resolve(bytes ?? value);
  const Kind = error.name === 'UserError' ? UserError : Error;
  call.reject(Object.assign(new Kind(error.message), error));
}

function hangUp() {
  connection = null;
  const open = [...calls.values()];
  calls.clear();
  for (const { reject, events } of open) {
    reject(new UserError(HOST_GONE));
    events?.onHostGone?.(HOST_GONE);
  }
}

async function openSocket() {
  facts = await (await fetch('/host.json')).json();
  const socket = new WebSocket(`ws://${location.host}/?token=${facts.token}`);
  socket.binaryType = 'arraybuffer';
  await new Promise((resolve, reject) =>
    Object.assign(socket, { onopen: resolve, onerror: reject }),
  );
  return Object.assign(socket, { onmessage: receive, onclose: hangUp });
}

/** Connects unless connected, so that a page outlives a restart of the host. */
export function connectHost() {
  connection ??= openSocket().catch((cause) => {
    connection = null;
    throw new UserError(HOST_GONE, { cause });
  });
  return connection;
}

/**
 * Calls one of host/page-link.js's functions. `events` hears what that emits until it answers or,
 * if `isLasting`, until `signal` aborts.
 */
export async function callHost(call, args = [], { bytes, events, signal, isLasting } = {}) {
  const socket = await connectHost();
  const id = ++lastId;
  function abort() {
    if (!calls.has(id)) return;
    if (!isLasting) return socket.send(encodeHostPacket({ id, call: 'abort' }));
    calls.get(id).resolve();
    calls.delete(id);
  }
  return new Promise((resolve, reject) => {
    calls.set(id, { resolve, reject, events, isLasting });
    socket.send(encodeHostPacket({ id, call, args }, bytes));
    if (signal?.aborted) abort();
    else signal?.addEventListener('abort', abort);
  });
}

/** A call whose answer nobody needs. It is dropped while the host is away. */
export function tellHost(call, ...args) {
  const send = (socket) => socket.send(encodeHostPacket({ id: ++lastId, call, args }));
  // Whoever asked for the connection is told if it fails.
  connection?.then(send, () => {});
}
