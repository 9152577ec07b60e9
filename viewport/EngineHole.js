import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { measureInApp } from '../global/measure-in-app';

/** A transparent view that the engine's picture fills, from behind, while its screen is focused. */
export default function EngineHole({ engineSession, style, children }) {
  const view = useRef(null);
  // Null while the screen is out of focus, else `{ rect }` with the rectangle last reported.
  const claim = useRef(null);
  const focused = useIsFocused();
  const window = useWindowDimensions();

  const report = useCallback(() => {
    measureInApp(view.current, (rect) => {
      if (!claim.current || !(rect.width > 0 && rect.height > 0)) return;
      claim.current.rect = rect;
      engineSession.setRect(rect);
    });
  }, [engineSession]);

  useEffect(() => {
    if (!focused) return undefined;
    const own = { rect: null };
    claim.current = own;
    return () => {
      claim.current = null;
      // The next screen's hole may have reported already.
      if (engineSession.store.getState().rect === own.rect) engineSession.setRect(null);
    };
  }, [engineSession, focused]);

  useEffect(report, [report, focused, window]);

  return (
    <View ref={view} collapsable={false} onLayout={report} style={style ?? styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
