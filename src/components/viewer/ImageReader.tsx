import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import OpeningCover from './OpeningCover';
import type { Size } from './zoom';
import ZoomableImage from './ZoomableImage';

type Props = { uri: string; label: string; onFail(): void };

export default function ImageReader({ uri, label, onFail }: Props) {
  const [size, setSize] = useState<Size>();

  useEffect(() => {
    let mounted = true;
    Image.getSize(
      uri,
      (width, height) =>
        mounted &&
        (width > 0 && height > 0 ? setSize({ width, height }) : onFail()),
      () => mounted && onFail(),
    );
    return () => {
      mounted = false;
    };
  }, [uri, onFail]);

  return size ? (
    <ZoomableImage uri={uri} label={label} size={size} onFail={onFail} />
  ) : (
    <OpeningCover />
  );
}
