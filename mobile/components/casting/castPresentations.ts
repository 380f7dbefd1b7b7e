import type { ComponentType } from 'react';
import type { CastMethod } from '@/domain/castMethods';
import { durations } from '@/theme';
import { CoinRow } from './CoinRow';
import { StalkCanvas } from './StalkCanvas';
import { DIVISION_DURATION_MS } from './stalkKeyframes';

export interface CastAnimationProps {
  /** One byte for each line started so far. */
  randomBytes: number[];
  isAnimating: boolean;
  /** 1 is full size. */
  scale: number;
}

interface CastPresentation {
  buttonLabel: string;
  Animation: ComponentType<CastAnimationProps>;
  animationDurationMs: number;
}

export const CAST_PRESENTATIONS: Record<CastMethod, CastPresentation> = {
  app_coins: {
    buttonLabel: 'Toss',
    Animation: CoinRow,
    animationDurationMs: durations.coinFlight + 2 * durations.coinStagger,
  },
  app_yarrow: { buttonLabel: 'Divide the stalks', Animation: StalkCanvas, animationDurationMs: DIVISION_DURATION_MS },
};
