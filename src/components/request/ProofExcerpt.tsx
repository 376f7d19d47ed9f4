import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useDocumentFile } from '../../hooks';
import { themes, useTheme } from '../../themes';
import type { Document, ProofRegion } from '../../types/api';
import {
  computePageLayout,
  getOutlinedSubject,
  type ProofPage,
} from './proof-page';

/** In points, including the border. */
const OUTLINE_PADDING = { horizontal: 5, vertical: 3 };

interface ProofExcerptProps {
  document: Document;
  proofPage: ProofPage;
  height: number;
  /** Shown instead if the page cannot be loaded. */
  fallback?: ReactNode;
}

export function useExcerptDescription() {
  const { t } = useTranslation('proof');
  return ({ fileName }: Document, proofPage: ProofPage) =>
    t(`excerpt.${getOutlinedSubject(proofPage)}`, {
      name: fileName,
      page: proofPage.page,
    });
}

/** The rendered page, zoomed to its regions. It draws no recognized text, so hidden text shows as an empty outline. */
export function ProofExcerpt({
  document,
  proofPage,
  height,
  fallback,
}: ProofExcerptProps) {
  const { colors } = useTheme();
  const describeExcerpt = useExcerptDescription();
  const { uri, error } = useDocumentFile(document, `pages/${proofPage.page}`);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [unreadableUri, setUnreadableUri] = useState<string>();

  if (error || (uri && uri === unreadableUri)) {
    return fallback;
  }
  const layout = computePageLayout(proofPage, { width, height });

  function getOutlineStyle(region: ProofRegion) {
    const { horizontal, vertical } = OUTLINE_PADDING;
    const isMatch =
      region.match === 'found' && region.subject !== 'current_address';
    // The page is light in both themes.
    const { text } = themes.light.tones[isMatch ? 'success' : 'warning'];
    return {
      left: region.x * layout.width - horizontal,
      top: region.y * layout.height - vertical,
      width: region.width * layout.width + 2 * horizontal,
      height: region.height * layout.height + 2 * vertical,
      borderWidth: isMatch ? 1 : 2,
      borderColor: text,
      backgroundColor: isMatch ? colors.matchOverlay : colors.differenceOverlay,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeExcerpt(document, proofPage)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height, backgroundColor: colors.paper }]}
    >
      {uri ? (
        <View style={[styles.page, layout]}>
          <Image
            testID="document-preview"
            source={{ uri }}
            resizeMode="stretch"
            onError={() => setUnreadableUri(uri)}
            style={StyleSheet.absoluteFill}
          />
          {proofPage.regions.map((region, index) => (
            <View
              key={index}
              testID="proof-outline"
              style={[styles.outline, getOutlineStyle(region)]}
            />
          ))}
        </View>
      ) : (
        <ActivityIndicator
          aria-hidden
          color={themes.light.colors.secondaryText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  page: { position: 'absolute' },
  outline: { position: 'absolute', borderRadius: 5 },
});
