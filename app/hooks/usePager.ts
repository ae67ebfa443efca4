import { type RefObject, useRef, useState } from 'react'
import { Animated, type ScrollView, type ScrollViewProps } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

interface Pager {
  pageIndex: number
  scrollX: Animated.Value
  showPage(pageIndex: number): void
  /** Spread into the `ScrollView` that holds the pages. */
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> }
}

/** Keeps a page index and a horizontal scroll view in step through swipes, buttons and window resizes. */
export function usePager(pageWidth: number, initialIndex: number): Pager {
  const ref = useRef<ScrollView>(null)
  // The destination of a programmatic scroll. The offsets on the way there must not change the index.
  const targetIndexRef = useRef<number | null>(null)
  const alignedWidthRef = useRef(0)
  const isMotionReduced = useReducedMotion()
  const [pageIndex, setPageIndex] = useState(initialIndex)
  const [scrollX] = useState(() => new Animated.Value(initialIndex * pageWidth))

  function scrollToPage(index: number, animated: boolean): void {
    targetIndexRef.current = index
    ref.current?.scrollTo({ x: index * pageWidth, animated })
  }

  return {
    pageIndex,
    scrollX,
    showPage(index) {
      setPageIndex(index)
      scrollToPage(index, !isMotionReduced)
    },
    scrollViewProps: {
      ref,
      horizontal: true,
      pagingEnabled: true,
      bounces: false,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onContentSizeChange() {
        alignedWidthRef.current = pageWidth
        scrollToPage(pageIndex, false)
      },
      onScrollBeginDrag() {
        targetIndexRef.current = null
      },
      onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
        scrollX.setValue(contentOffset.x)
        // During a resize the offset still refers to the previous page width.
        if (Math.abs(layoutMeasurement.width - alignedWidthRef.current) > 1) return
        const visibleIndex = Math.round(contentOffset.x / pageWidth)
        if (targetIndexRef.current === null) setPageIndex(visibleIndex)
        else if (targetIndexRef.current === visibleIndex) targetIndexRef.current = null
      },
    },
  }
}
