import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { dark, sizes, space } from '../global/theme';
import IconButton from './IconButton';
import Label from './Label';

/** Tabs above a dark view: `{ path, title, dirty }`. `children` are buttons at the right. */
export default function FileTabs({ label, tabs, current, onSelect, onClose, children }) {
  const scroller = useRef(null);
  const lefts = useRef(new Map());

  function showCurrent() {
    const left = lefts.current.get(current);
    if (left !== undefined) scroller.current?.scrollTo({ x: Math.max(0, left - sizes.target) });
  }
  useEffect(showCurrent, [current]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {tabs.map(({ path, title, dirty }) => (
          <View
            key={path}
            style={[styles.tab, path === current && styles.current]}
            onLayout={({ nativeEvent }) => {
              lefts.current.set(path, nativeEvent.layout.x);
              if (path === current) showCurrent();
            }}
          >
            <Pressable
              role="tab"
              aria-label={dirty ? `${title}, unsaved` : title}
              aria-selected={path === current}
              onPress={() => onSelect(path)}
              style={({ pressed }) => [
                styles.name,
                path === current && styles.beforeClose,
                pressed && styles.pressed,
              ]}
            >
              <Label style={path === current ? styles.currentTitle : styles.title}>{title}</Label>
              {dirty ? <View style={styles.dot} /> : null}
            </Pressable>
            {path === current && (
              <IconButton
                onDark
                icon="close"
                size={sizes.smallIcon}
                label={`Close ${title}`}
                onPress={() => onClose(path)}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.target, flexDirection: 'row', backgroundColor: dark.panel },
  tab: { flexDirection: 'row', userSelect: 'none' },
  current: { backgroundColor: dark.ground },
  name: {
    minWidth: sizes.target,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
  },
  beforeClose: { paddingRight: 0 },
  pressed: { backgroundColor: dark.pressed },
  title: { flexShrink: 1, color: dark.caption },
  currentTitle: { flexShrink: 1, color: dark.text, fontWeight: '600' },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: dark.accent },
});
