import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Image,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, IconButton, Row, Typography } from '../../components';
import { useImageSize, useServices } from '../../hooks';
import type { LocalFile } from '../../services/files/types';
import { sizes, useTheme } from '../../themes';
import { useZoomGesture } from './useZoomGesture';

const BUTTON_ZOOM_FACTOR = 2;
/** Covers every preview and camera photo. At 4 bytes a pixel it is well under the 100 MB that Android can draw. */
const MAX_FULL_RESOLUTION_PIXELS = 16_000_000;

interface FileViewProps {
  file: LocalFile;
  /** Applies to a PDF. */
  initialPage?: number;
}

export function FileView({ file, initialPage }: FileViewProps) {
  const { t } = useTranslation('viewer');
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ErrorState
        title={t('failedTitle')}
        message={t('unreadable')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  const content = {
    uri: file.uri,
    label: file.name,
    onError: () => setHasFailed(true),
  };
  return file.mimeType === 'application/pdf' ? (
    <PagedPdf {...content} initialPage={initialPage} />
  ) : (
    <ZoomableImage {...content} />
  );
}

interface FileContentProps {
  uri: string;
  label: string;
  onError: () => void;
}

interface ViewerFrameProps extends PropsWithChildren {
  toolbar: ReactNode;
  onViewportLayout?: ViewProps['onLayout'];
}

function ViewerFrame({
  toolbar,
  onViewportLayout,
  children,
}: ViewerFrameProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <>
      <View
        onLayout={onViewportLayout}
        style={[
          styles.viewport,
          { backgroundColor: colors.input, borderColor: colors.border },
        ]}
      >
        {children}
      </View>
      <Row
        gap="xxl"
        justify="center"
        style={{ minHeight: sizes.header, marginBottom: bottom }}
      >
        {toolbar}
      </Row>
    </>
  );
}

interface PagedPdfProps extends FileContentProps {
  initialPage?: number;
}

function PagedPdf({ uri, label, initialPage = 1, onError }: PagedPdfProps) {
  const { t } = useTranslation('viewer');
  const { PdfView } = useServices();
  const [pageNumber, setPageNumber] = useState(initialPage);
  const [pageCount, setPageCount] = useState<number>();

  return (
    <ViewerFrame
      toolbar={
        <Typography variant="label" color="secondary" aria-live="polite">
          {pageCount === undefined
            ? t('loading')
            : t('page', { pageNumber, pageCount })}
        </Typography>
      }
    >
      <PdfView
        uri={uri}
        accessibilityLabel={label}
        initialPage={initialPage}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={onError}
        style={styles.pdf}
      />
    </ViewerFrame>
  );
}

function ZoomableImage({ uri, label, onError }: FileContentProps) {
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
  viewport: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    overflow: 'hidden',
  },
  pdf: { flex: 1 },
  zoomLayer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
