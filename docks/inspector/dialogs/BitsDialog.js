import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Label from '../../../components/Label';
import { hasBits, withBits } from '../../../core/inspector/hints';
import { type } from '../../../global/theme';
import CheckRow from '../parts/CheckRow';
import Tile, { GRID } from '../parts/Tile';
import EditDialog from './EditDialog';

/** Switches the `bits`, each `{ label, value }`, of a mask. Layers are a numbered grid. */
export default function BitsDialog({ title, bits, first, areLayers, onChange, onClose }) {
  const [mask, setMask] = useState(first);
  function flip({ value }) {
    const next = withBits(mask, value, !hasBits(mask, value));
    setMask(next);
    onChange(next);
  }
  const layer = (bit, index) => (
    <Tile
      key={index}
      role="checkbox"
      label={`Layer ${index + 1} ${bit.label}`.trim()}
      aria-checked={hasBits(mask, bit.value)}
      selected={hasBits(mask, bit.value)}
      style={styles.layer}
      onPress={() => flip(bit)}
    >
      <Label style={type.strong}>{index + 1}</Label>
      {bit.label ? <Label style={styles.name}>{bit.label}</Label> : null}
    </Tile>
  );
  const flag = (bit, index) => (
    <CheckRow
      key={index}
      label={bit.label}
      checked={hasBits(mask, bit.value)}
      style={styles.flag}
      onChange={() => flip(bit)}
    />
  );
  return (
    <EditDialog title={title} width={areLayers ? 640 : 440} bodyStyle={GRID} onClose={onClose}>
      {bits.map(areLayers ? layer : flag)}
    </EditDialog>
  );
}

const styles = StyleSheet.create({
  layer: { width: '11.8%' },
  name: { fontSize: 11, maxWidth: '96%' },
  flag: { width: '48%' },
});
