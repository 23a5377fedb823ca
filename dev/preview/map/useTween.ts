import {useEffect, useEffectEvent, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

const DURATION_MS = 600;

/** Returns values that ease toward `targets` whenever one of them changes. */
export function useTween(targets: number[]): number[] {
  const [values, setValues] = useState(targets);
  const isMotionReduced = useReducedMotion();
  const targetKey = targets.join();

  const startAnimation = useEffectEvent(() => {
    const startedAtMs = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min(
        1,
        (performance.now() - startedAtMs) / DURATION_MS,
      );
      const remainingFraction = (1 - progress) ** 3;
      setValues(
        targets.map(
          (target, index) =>
            target + (values[index] - target) * remainingFraction,
        ),
      );
      if (progress < 1) {
        frameId = requestAnimationFrame(renderFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  });

  useEffect(
    () => (isMotionReduced ? undefined : startAnimation()),
    [targetKey, isMotionReduced],
  );

  return isMotionReduced ? targets : values;
}
