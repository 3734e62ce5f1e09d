import type {PictureSize} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

interface Props {
  /** Must give it a size. */
  className: string;
  children: (size: PictureSize) => ReactNode;
}

/** The part of the screen that shows a picture. Its content waits until its size is known. */
export function Stage({className, children}: Props): ReactNode {
  const [size, setSize] = useState<PictureSize | null>(null);
  return (
    <View
      className={`overflow-hidden rounded-control bg-well ${className}`}
      onLayout={({nativeEvent: {layout}}) => {
        // A covered screen measures as nothing in a browser.
        if (layout.width > 0 && layout.height > 0)
          setSize({width: layout.width, height: layout.height});
      }}>
      {size && children(size)}
    </View>
  );
}
