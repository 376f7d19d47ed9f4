import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components';
import { useImageSize } from '../../hooks/useImageSize';
import { useZoomGesture } from './useZoomGesture';
import { ViewerFrame, type FileContentProps } from './ViewerFrame';

const BUTTON_ZOOM_FACTOR = 2;
/** Covers every preview and camera photo. At 4 bytes a pixel it is well under the 100 MB that Android can draw. */
const MAX_FULL_RESOLUTION_PIXELS = 16_000_000;

export function ZoomableImage({ uri, label, onError }: FileContentProps) {
  const { t } = useTranslation('viewer');
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const { gesture, zoomStyle, zoomBy, resetZoom } = useZoomGesture(viewport);
  const { size, isUnreadable } = useImageSize(uri);
  // Android blurs small print unless told otherwise: by default it decodes a local file at the view's size, and
  // with "scale" it halves the image until it is within 2,048 pixels.
  const resizeMethod =
    size && size.width * size.height <= MAX_FULL_RESOLUTION_PIXELS
      ? 'none'
      : 'scale';
  const imageSize =
    rotationDegrees % 180 === 0
      ? viewport
      : { width: viewport.height, height: viewport.width };

  function rotateImage() {
    resetZoom();
    setRotationDegrees(degrees => (degrees + 90) % 360);
  }

  return (
    <ViewerFrame
      onViewportLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
      toolbar={
        <>
          <IconButton
            icon={ZoomOut}
            label={t('zoomOut')}
            onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('zoomIn')}
            onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
          />
          <IconButton
            icon={RotateCwSquare}
            label={t('rotate')}
            onPress={rotateImage}
          />
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        {/* Untransformed, so that gestures report viewport coordinates. */}
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            testID="zoom-layer"
            style={[styles.zoomLayer, zoomStyle]}
          >
            {(size || isUnreadable) && (
              <Image
                accessible
                accessibilityLabel={label}
                source={{ uri }}
                resizeMode="contain"
                resizeMethod={resizeMethod}
                onError={onError}
                style={[
                  imageSize,
                  { transform: [{ rotate: `${rotationDegrees}deg` }] },
                ]}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  zoomLayer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
