import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';
import Dialog from './Dialog';
import MenuDialog from './MenuDialog';
import PickerDialog from './PickerDialog';
import PromptDialog from './PromptDialog';

const isBug = (error) => [TypeError, ReferenceError, RangeError].some((k) => error instanceof k);

/** Every dialog is a promise, which gives `undefined` if the user backs out. */
export function createDialogs() {
  const store = createStore(() => ({ stack: [], toast: null }));
  let lastId = 0;

  /** `render(close)` returns a Dialog; `close(value)` takes it away and settles the promise. */
  function show(render) {
    return new Promise((resolve) => {
      const id = ++lastId;
      function close(value) {
        store.setState(({ stack }) => ({ stack: stack.filter((entry) => entry.id !== id) }));
        resolve(value);
      }
      const entry = { id, close, element: render(close) };
      store.setState(({ stack }) => ({ stack: [...stack, entry] }));
    });
  }

  /** `choices` are buttons, `{ label, value, kind?, icon? }`, the main one last. */
  const choose = ({ choices, ...props }) =>
    show((close) => (
      <Dialog
        {...props}
        onClose={close}
        actions={choices.map(({ value, ...button }) => ({
          ...button,
          onPress: () => close(value),
        }))}
      />
    ));

  const alert = (props) => choose({ ...props, choices: [{ label: 'OK', kind: 'secondary' }] });

  async function confirm({ confirmLabel = 'OK', cancelLabel = 'Cancel', destructive, ...props }) {
    const yes = { label: confirmLabel, value: true, kind: destructive ? 'danger' : 'primary' };
    return (await choose({ ...props, choices: [{ label: cancelLabel }, yes] })) === true;
  }

  /** Gives the action's result, or shows its error and gives `undefined`. */
  async function attempt(action, { title = 'That didn’t work' } = {}) {
    try {
      return await action();
    } catch (error) {
      if (isBug(error)) console.error(error);
      alert({ title, tone: 'error', message: error.message });
      return undefined;
    }
  }

  /** Runs the chosen item's `onPress`, if it has one, and gives its `value`, or else the item. */
  async function menu(props) {
    Keyboard.dismiss();
    const item = await show((close) => <MenuDialog {...props} onClose={close} />);
    if (item?.onPress) await attempt(item.onPress);
    return item && 'value' in item ? item.value : item;
  }

  const hideToast = () => store.setState({ toast: null });

  function toast(message, { icon, action } = {}) {
    function onPress() {
      hideToast();
      attempt(action.onPress);
    }
    store.setState({
      toast: { id: ++lastId, message, icon, action: action && { ...action, onPress } },
    });
  }

  function closeAll() {
    hideToast();
    store.getState().stack.forEach(({ close }) => close());
  }

  return {
    store,
    show,
    choose,
    alert,
    confirm,
    attempt,
    menu,
    toast,
    hideToast,
    closeAll,
    prompt: (props) => show((close) => <PromptDialog {...props} onClose={close} />),
    pick: (props) => show((close) => <PickerDialog {...props} onClose={close} />),
  };
}
