import { type ComponentType, type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import { G, Path, Rect, Svg, Text, TSpan } from 'react-native-svg';

import { useSize } from '@/hooks/useSize';
import type { Poster } from '@/utils/poster/drawPoster';
import type { SvgNode } from '@/utils/poster/svgNodes';

type PosterPreviewProps = { poster: Poster; label: string; ref: Ref<View> };

const IMAGE_PIXELS = 1080;

const SHAPES = { g: G, path: Path, rect: Rect, text: Text, tspan: TSpan };

function draw(node: SvgNode | string, key: number): ReactNode {
  if (typeof node === 'string') return node;
  const Shape = SHAPES[node.tag] as ComponentType<{ children: ReactNode }>;
  return (
    <Shape key={key} {...node.attributes}>
      {node.children.map(draw)}
    </Shape>
  );
}

/** It is laid out at the image's true pixels and scaled to fit, so a capture of it is sharp. */
export default function PosterPreview({ poster, label, ref }: PosterPreviewProps): ReactElement {
  const [room, handleLayout] = useSize();

  const drawing = useMemo(() => draw(poster.drawing, 0), [poster]);

  const width = IMAGE_PIXELS / PixelRatio.get();
  const height = (width * poster.height) / poster.width;
  const fitted = room && {
    left: (room.width - width) / 2,
    top: (room.height - height) / 2,
    transform: [{ scale: Math.min(room.width / width, room.height / height) }]
  };

  return (
    <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
      <View
        accessible
        role="img"
        aria-label={label}
        className="absolute"
        style={fitted ?? { left: '100%' }}
      >
        <View
          ref={ref}
          testID="poster-preview"
          collapsable={false}
          style={{ width, height, backgroundColor: poster.background }}
        >
          <Svg width={width} height={height} viewBox={`0 0 ${poster.width} ${poster.height}`}>
            {drawing}
          </Svg>
        </View>
      </View>
    </View>
  );
}
