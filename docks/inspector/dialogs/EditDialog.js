import Dialog from '../../../components/Dialog';

/** A dialog with Cancel and one main button, which closes it with `result`. */
export default function EditDialog({
  confirmLabel = 'OK',
  result = true,
  isReady = true,
  onClose,
  ...props
}) {
  const actions = [
    { label: 'Cancel', onPress: () => onClose() },
    { label: confirmLabel, disabled: !isReady, onPress: () => onClose(result) },
  ];
  return <Dialog holdsInput width={600} actions={actions} onClose={onClose} {...props} />;
}
