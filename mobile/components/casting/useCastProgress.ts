import { useEffect, useState } from 'react';
import { getLineValue, type CastMethod } from '@/domain/castMethods';
import { LINE_COUNT, type Lines } from '@/domain/lines';
import { useServices } from '@/state/services';

interface CastProgress {
  /** One byte for each line started so far. */
  randomBytes: number[];
  /** The lines whose animation has ended. */
  lines: Lines;
  isAnimating: boolean;
  castLine(): void;
}

export function useCastProgress(method: CastMethod, animationDurationMs: number): CastProgress {
  const { randomSource } = useServices();
  const [randomBytes, setRandomBytes] = useState<number[]>([]);
  const [revealedCount, setRevealedCount] = useState(0);

  useEffect(() => {
    const revealTimer = setTimeout(() => setRevealedCount(randomBytes.length), animationDurationMs);
    return () => clearTimeout(revealTimer);
  }, [animationDurationMs, randomBytes]);

  function castLine(): void {
    const randomByte = randomSource.getByte();
    // The check runs in the updater, so a second press before the next render adds nothing.
    setRandomBytes((previous) =>
      previous.length > revealedCount || previous.length === LINE_COUNT ? previous : [...previous, randomByte],
    );
  }

  return {
    randomBytes,
    lines: randomBytes.slice(0, revealedCount).map((randomByte) => getLineValue(method, randomByte)),
    isAnimating: randomBytes.length > revealedCount,
    castLine,
  };
}
