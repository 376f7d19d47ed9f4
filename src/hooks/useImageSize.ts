import { useEffect, useState } from 'react';
import { Image, type ImageSize } from 'react-native';

interface Measurement {
  uri?: string;
  size?: ImageSize;
  isUnreadable?: boolean;
}

/** Returns an image file's size in pixels. Both fields are undefined until the file has been read. */
export function useImageSize(
  uri: string | undefined,
): Omit<Measurement, 'uri'> {
  const [measurement, setMeasurement] = useState<Measurement>({});

  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setMeasurement({ uri, size: { width, height } }),
        () => setMeasurement({ uri, isUnreadable: true }),
      );
    }
  }, [uri]);

  return measurement.uri === uri ? measurement : {};
}
