import { useEffect, useEffectEvent, useRef, type UIEvent } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../src/services/pdf/types';

export function PdfCanvasView({
  uri,
  accessibilityLabel,
  initialPage,
  style,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    containerRef.current?.scrollTo({
      top: initialPage > 1 ? canvases[initialPage - 1]?.offsetTop : 0,
    });
    onLoad(canvases.length);
    onPageChange(initialPage);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    import('./render-pdf')
      .then(({ renderPdfPages }) => renderPdfPages(uri))
      .then(
        canvases => isCurrent && showPages(canvases),
        () => isCurrent && reportError(),
      );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  function handleScroll({ currentTarget: container }: UIEvent<HTMLElement>) {
    const pageCount = container.childElementCount;
    const scrollRange = container.scrollHeight - container.clientHeight;
    const progress = container.scrollTop / Math.max(scrollRange, 1);
    onPageChange(1 + Math.round(progress * (pageCount - 1)));
  }

  return (
    <View style={style}>
      <div
        ref={containerRef}
        className="pdf-view"
        role="document"
        aria-label={accessibilityLabel}
        tabIndex={0}
        onScroll={handleScroll}
      />
    </View>
  );
}
