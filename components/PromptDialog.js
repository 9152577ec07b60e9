import { useState } from 'react';
import Dialog from './Dialog';
import TextField from './TextField';
import { useDialogRoom } from './use-dialog-room';

/**
 * `validate(text)` gives the reason why the text will not do, or nothing. `correct(before, after)`
 * gives the text to keep after a key.
 */
export default function PromptDialog({
  title,
  message,
  label = 'Name',
  value = '',
  confirmLabel = 'OK',
  validate,
  correct,
  onClose,
  ...inputProps
}) {
  const [text, setText] = useState(value);
  const [tried, setTried] = useState(false);
  const { cramped } = useDialogRoom();
  const problem = validate?.(text);

  function submit() {
    if (problem) setTried(true);
    else onClose(text);
  }

  return (
    <Dialog
      title={title}
      holdsInput={text !== value}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: () => onClose() },
        { label: confirmLabel, onPress: submit },
      ]}
    >
      <TextField
        autoFocus
        selectTextOnFocus={!inputProps.multiline}
        label={label}
        hideLabel={cramped}
        hint={message}
        value={text}
        error={tried || text !== value ? problem : null}
        onChangeText={(typed) => setText(correct?.(text, typed) ?? typed)}
        {...(!inputProps.multiline && {
          returnKeyType: 'done',
          submitBehavior: 'submit',
          onSubmitEditing: submit,
        })}
        {...inputProps}
      />
    </Dialog>
  );
}
