import { byRank, MAIN_VERB, nameOf, namesOnStick, planSticks, wordsOf } from './touch-sticks.js';

export const NO_CONTROLS = { sticks: [], buttons: [], extras: [] };

/** With nothing over the game, every button is still in the tray. */
export const trayOnly = ({ buttons, extras }) => ({
  ...NO_CONTROLS,
  extras: [...buttons, ...extras],
});

const MAX_BUTTONS = 4;
const RARE_VERB =
  /toggle|debug|screen|menu|pause|quit|exit|cancel|escape|reset|restart|mouse|cycle|crease/i;

const isBuiltIn = (name) => name.startsWith('ui_');

function labelled(input) {
  const text = wordsOf(nameOf(input).replace(/^ui_/, '')).join(' ');
  return { input, label: text.charAt(0).toUpperCase() + text.slice(1) };
}

/**
 * On-screen controls from the running game's `actions`, `[{ name, keys, isClick }]`, and what its
 * scripts name. `buttons` lie under the thumb and `extras` in a tray; each is `{ input, label }`.
 */
export function planControls(actions, gameFacts) {
  const named = new Set(gameFacts.flatMap(({ names }) => names));
  const keys = new Set(gameFacts.flatMap((facts) => facts.keys));
  const own = actions.filter(({ name }) => !isBuiltIn(name));
  const used = byRank(actions, ({ name }) => Number(isBuiltIn(name))).filter(({ name }) =>
    named.has(name),
  );
  // Some games build their action names, or keep them in resources.
  const unseen = own.filter(({ name }) => !named.has(name));
  const sticks = planSticks({
    used,
    unseen,
    keys,
    vectors: gameFacts.flatMap(({ vectors }) => vectors),
  });

  const onSticks = sticks.flatMap(namesOnStick);
  const namesAreHidden = used.length === 0 || unseen.some(({ name }) => onSticks.includes(name));
  const isFree = (input) => !onSticks.includes(nameOf(input));
  const keyInputs = [...keys].sort().map((key) => ({ key }));
  const toInput = ({ name }) => ({ action: name });
  // A tap on the game is a click already; only a player on the move needs a button for it.
  const likely = [...used, ...(namesAreHidden ? unseen : [])].filter(
    ({ isClick }) => !isClick || sticks.length > 0,
  );
  const near = byRank(
    [...likely.map(toInput), ...(own.length === 0 ? keyInputs : [])].filter(
      (input) => isFree(input) && !RARE_VERB.test(nameOf(input)),
    ),
    (input) =>
      2 * Number(isBuiltIn(nameOf(input))) +
      Number(!MAIN_VERB.test(nameOf(input))) -
      Number(/jump/i.test(nameOf(input))),
  ).slice(0, MAX_BUTTONS);
  const others = [...[...used, ...unseen].map(toInput), ...keyInputs].filter(
    (input) => isFree(input) && !near.map(nameOf).includes(nameOf(input)),
  );
  return { sticks, buttons: near.map(labelled), extras: others.map(labelled) };
}
