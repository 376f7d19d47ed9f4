import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components';
import { useZoomGesture } from './useZoomGesture';
import { ViewerFrame, type FileContentProps } from './ViewerFrame';

const BUTTON_ZOOM_FACTOR = 2;

export function ZoomableImage({ uri, label, onError }: FileContentProps) {
  const { t } = useTranslation('viewer');
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const { gesture, zoomStyle, zoomBy, resetZoom } = useZoomGesture(viewport);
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
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              resizeMode="contain"
              // By default Android decodes a local file at the view's size, which blurs text under zoom.
              resizeMethod="scale"
              onError={onError}
              style={[
                imageSize,
                { transform: [{ rotate: `${rotationDegrees}deg` }] },
              ]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  zoomLayer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
