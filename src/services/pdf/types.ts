import type { StyleProp, ViewStyle } from 'react-native';

/** A scrollable, zoomable PDF. */
export interface PdfViewProps {
  /** URI of a local file, from `FileService`. */
  uri: string;
  accessibilityLabel: string;
  /** The page that is shown first, from 1. */
  initialPage: number;
  style?: StyleProp<ViewStyle>;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
}
