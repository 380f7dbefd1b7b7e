import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Svg } from 'react-native-svg';
import type { CastMethod } from '@/domain/castMethods';
import { CoinFace } from './CoinFace';
import { CANVAS_HEIGHT, createFanPoses, STALK_LENGTH } from './stalkKeyframes';
import { StalkShape } from './StalkShape';

const SIZE = 56;
const FAN_POSES = createFanPoses(9, 0, 7);
const FAN_VIEW_BOX = `${-STALK_LENGTH / 2} ${(CANVAS_HEIGHT - STALK_LENGTH) / 2} ${STALK_LENGTH} ${STALK_LENGTH}`;

export function CastMethodIllustration({ method }: { method: CastMethod }): ReactElement {
  return (
    <View aria-hidden>
      {method === 'app_coins' ? (
        <CoinFace isHeads size={SIZE} />
      ) : (
        <Svg width={SIZE} height={SIZE} viewBox={FAN_VIEW_BOX}>
          {FAN_POSES.map(({ x, y, degrees }, index) => (
            <G key={index} transform={`translate(${x} ${y}) rotate(${degrees})`}>
              <StalkShape index={index} />
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
