import { useEffect, useRef, useState } from 'react';
import Stick from './Stick';

/** After a slow frame the camera moves on, and does not jump. */
const LONGEST_STEP_SECONDS = 0.1;

/** A stick that flies ahead and sideways, and one that climbs and sinks. */
export default function FlyControls({ cameras }) {
  const pushes = useRef({ ahead: [0, 0], height: [0, 0] });
  const [isMoving, setMoving] = useState(false);

  useEffect(() => {
    if (!isMoving) return undefined;
    let last = null;
    let frame = requestAnimationFrame(function step(now) {
      const { ahead, height } = pushes.current;
      const seconds = Math.min((now - (last ?? now)) / 1000, LONGEST_STEP_SECONDS);
      cameras.fly([ahead[0], -height[1], -ahead[1]], seconds);
      last = now;
      frame = requestAnimationFrame(step);
    });
    return () => {
      cancelAnimationFrame(frame);
      cameras.remember();
    };
  }, [cameras, isMoving]);

  const pushing = (stick) => (x, y) => {
    pushes.current[stick] = [x, y];
    setMoving(Object.values(pushes.current).flat().some(Boolean));
  };

  return (
    <>
      <Stick label="Fly joystick" icon="arrow-all" onPush={pushing('ahead')} />
      <Stick label="Fly up or down" icon="arrow-up-down" upright onPush={pushing('height')} />
    </>
  );
}
