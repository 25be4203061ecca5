import { type ReactElement, type Ref, useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';

import type { Size } from '@/lib/types';
import type { Poster } from '@/utils/poster/drawPoster';
import { unescapeText } from '@/utils/poster/svgMarkup';

type PosterPreviewProps = { poster: Poster; label: string; room: Size; ref: Ref<View> };

const IMAGE_PIXELS = 1080;

function withPlainText(node: XmlAST): XmlAST {
  const children = node.children.map((child) =>
    typeof child === 'string' ? unescapeText(child) : withPlainText(child)
  );
  return { ...node, children };
}

/** It is laid out at the image's true pixels and scaled to fit, so a capture of it is sharp. */
export default function PosterPreview({
  poster,
  label,
  room,
  ref
}: PosterPreviewProps): ReactElement {
  const ast = useMemo(() => parse(poster.svg, withPlainText), [poster.svg]);

  const width = IMAGE_PIXELS / PixelRatio.get();
  const height = (width * poster.height) / poster.width;
  const scale = Math.min(room.width / width, room.height / height);
  const centred = { left: (room.width - width) / 2, top: (room.height - height) / 2 };

  return (
    <View className="absolute inset-0 overflow-hidden">
      <View
        accessible
        role="img"
        aria-label={label}
        className="absolute"
        style={{ ...centred, transform: [{ scale }] }}
      >
        <View
          ref={ref}
          testID="poster-preview"
          collapsable={false}
          style={{ width, height, backgroundColor: poster.background }}
        >
          <SvgAst ast={ast} override={{ width, height }} />
        </View>
      </View>
    </View>
  );
}
