import type { ReactElement } from 'react';
import { BRAND_LINES } from '@/domain/figureGeometry';
import { DecorativeFigure } from './Figure';

export function BrandMark({ width }: { width: number }): ReactElement {
  return <DecorativeFigure lines={BRAND_LINES} width={width} />;
}
