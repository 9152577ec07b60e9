import { Fragment, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Label from '../../../components/Label';
import { HINT } from '../../../core/classes/description';
import { inProportion, numberPartsOf } from '../../../core/inspector/values/number-parts';
import { labelOf } from '../../../core/inspector/values/words';
import { axisColors, colors, opacity, sizes, space, type } from '../../../global/theme';
import { askNumber } from '../dialogs/NumberPad';
import Line from '../parts/Line';
import NumberBox from '../parts/NumberBox';
import { useRowWidth } from '../use-inspector';

// The least that a number needs with its axis beside it, and with its axis above it.
const PART_WIDTH = { inline: 84, tight: 56 };

/** Vectors, rectangles, boxes and transforms: a box for each number, stacked where it is narrow. */
export default function NumbersEditor({ row, editing }) {
  const { field } = row;
  const canLink = field.hint === HINT.link;
  const [isLinked, setLinked] = useState(canLink);
  const width = useRowWidth();
  const parts = numberPartsOf(field, row.value);
  const nameOf = ({ heading, label }) =>
    [field.title, ...[heading, label].filter(Boolean).map(labelOf)].join(' ');

  /** Each object keeps the proportions that it had at first, even if a drag takes it through zero. */
  function changeOf(index) {
    const firsts = new Map();
    return (number) =>
      (old, { id }) => {
        if (!isLinked) return parts[index].put(old, number);
        if (!firsts.has(id)) firsts.set(id, old);
        return inProportion(firsts.get(id), index, number);
      };
  }

  async function ask(index) {
    const value = editing.workspace.inspector.valueOf(field.name);
    const changeTo = changeOf(index);
    const answer = await askNumber(editing.dialogs, {
      title: nameOf(parts[index]),
      part: numberPartsOf(field, value)[index],
      hasNext: !isLinked && index < parts.length - 1,
      problemOf: (number) => editing.problemOf(() => changeTo(number)),
    });
    if (answer?.number !== undefined) await editing.set(changeTo(answer.number));
    if (answer?.goesOn) await ask(index + 1);
  }

  function renderPart(part, index) {
    const peers = parts.filter(({ heading }) => heading === part.heading).length;
    const fits = (count) => Number.isInteger(count) && width / count >= PART_WIDTH.tight;
    const columns = (part.axis && [peers, peers / 2].find(fits)) || 1;
    const isTight = width / columns < PART_WIDTH.inline;
    return (
      <Fragment key={index}>
        {part.heading && part.heading !== parts[index - 1]?.heading && (
          <Label style={styles.heading}>{labelOf(part.heading)}</Label>
        )}
        <NumberBox
          isInline={!isTight}
          isTight={isTight}
          label={part.axis ? part.label : labelOf(part.label)}
          name={nameOf(part)}
          part={part}
          isFaint={row.isMixed || row.isUnset}
          labelStyle={part.axis && [styles.axis, { color: axisColors[part.axis] }]}
          style={[styles.part, { width: `${90 / columns}%` }]}
          editing={editing}
          changeTo={changeOf(index)}
          onPress={() => editing.dialogs.attempt(() => ask(index))}
          onLongPress={() => editing.openMenu()}
        />
      </Fragment>
    );
  }

  const asLink = {
    role: 'switch',
    'aria-label': `Keep ${field.title} in proportion`,
    'aria-checked': isLinked,
    onPress: () => setLinked(!isLinked),
  };
  return (
    <>
      <Line row={row} editing={editing}>
        <Pressable
          role="button"
          aria-label={field.title}
          style={({ pressed }) => [styles.title, pressed && styles.pressed]}
          onPress={() => editing.openMenu()}
          onLongPress={() => editing.openMenu()}
          {...(canLink && asLink)}
        >
          <Label numberOfLines={2} style={styles.label}>
            {row.isMixed ? `${field.label} (mixed)` : field.label}
          </Label>
          {canLink && (
            <Icon
              name={isLinked ? 'link-variant' : 'link-variant-off'}
              size={sizes.smallIcon}
              color={isLinked ? colors.accent : colors.caption}
            />
          )}
        </Pressable>
      </Line>
      <View style={styles.parts}>{parts.map(renderPart)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    userSelect: 'none',
  },
  pressed: { opacity: opacity.pressed },
  label: { flexShrink: 1, fontSize: 13 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginTop: -6 },
  part: { flexGrow: 1 },
  heading: { ...type.caption, width: '100%', paddingLeft: 6 },
  axis: { fontWeight: 'bold' },
});
