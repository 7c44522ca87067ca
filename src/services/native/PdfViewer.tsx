import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { PdfUtil } from "react-native-pdf-light";
import { ZoomPdfView } from "react-native-pdf-light/Zoom";

import type { PdfViewerProps } from "../types";

/** The edges of the adjacent pages show in this padding, as a hint to swipe. */
const LIST_PADDING = 20;
const PAGE_INSETS = { top: 12, right: 5, bottom: 12, left: 5 };
/** A zoomed page is rendered again as one bitmap, whose memory grows with the square of this. */
const MAX_ZOOM = 2.5;

function PdfPager({ uri, onError }: PdfViewerProps): ReactNode {
  const [pageCount, setPageCount] = useState(0);
  const [listWidth, setListWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageWidth = Math.max(0, listWidth - 2 * LIST_PADDING);
  const pageIndexes = Array.from({ length: pageCount }, (_, index) => index);

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    PdfUtil.getPageCount(uri).then(setPageCount, (error: Error) => reportError(error));
  }, [uri]);

  function handleZoomChange(isNowZoomed: boolean): void {
    // ZoomPdfView calls back from a state updater, where React forbids updating another component.
    queueMicrotask(() => setIsZoomed(isNowZoomed));
  }

  return (
    <FlatList
      horizontal
      testID="pdf-pages"
      data={pageWidth > 0 ? pageIndexes : []}
      keyExtractor={String}
      renderItem={({ item: pageIndex }) => (
        <View style={{ width: pageWidth }}>
          <ZoomPdfView
            source={uri}
            page={pageIndex}
            insets={PAGE_INSETS}
            maximumZoom={MAX_ZOOM}
            onZoomIn={() => handleZoomChange(true)}
            onZoomReset={() => handleZoomChange(false)}
            onError={({ message }) => onError(new Error(message))}
          />
        </View>
      )}
      // A horizontal drag pans a zoomed page instead of turning it.
      scrollEnabled={!isZoomed}
      snapToInterval={pageWidth}
      disableIntervalMomentum
      decelerationRate="fast"
      initialNumToRender={2}
      windowSize={3}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

/** Fills its parent. The library zooms only a single page, so the pages are in a pager. */
export function PdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
  return <PdfPager key={uri} uri={uri} onError={onError} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: LIST_PADDING },
});
