import { useEffect, useState } from 'react';
import { tossCoins, type CoinToss } from '@/domain/coins';
import { LINE_COUNT, type Lines } from '@/domain/lines';
import { useServices } from '@/state/services';
import { durations } from '@/theme';

const TOSS_DURATION_MS = durations.coinFlight + 2 * durations.coinStagger;

interface CastProgress {
  tosses: CoinToss[];
  /** The lines of the tosses that have landed. */
  lines: Lines;
  isAnimating: boolean;
  castLine(): void;
}

export function useCastProgress(): CastProgress {
  const { randomSource } = useServices();
  const [tosses, setTosses] = useState<CoinToss[]>([]);
  const [landedCount, setLandedCount] = useState(0);

  useEffect(() => {
    const landingTimer = setTimeout(() => setLandedCount(tosses.length), TOSS_DURATION_MS);
    return () => clearTimeout(landingTimer);
  }, [tosses]);

  function castLine(): void {
    const toss = tossCoins(randomSource.getByte());
    // The check runs in the updater, so a second press before the next render adds nothing.
    setTosses((previous) =>
      previous.length > landedCount || previous.length === LINE_COUNT ? previous : [...previous, toss],
    );
  }

  return {
    tosses,
    lines: tosses.slice(0, landedCount).map((toss) => toss.lineValue),
    isAnimating: tosses.length > landedCount,
    castLine,
  };
}
