/**
 * Reduces a gifted-charts chart to its bars or line, with one unit of value per point of height.
 * The scale and the axes come from `computeChartLayout`, so that screens and PDFs agree.
 */
export function getPlotProps(width: number, height: number) {
  return {
    width,
    height,
    maxValue: height,
    noOfSections: 1,
    endSpacing: 0,
    hideAxesAndRules: true,
    xAxisThickness: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: 0,
    yAxisExtraHeight: 0,
    disableScroll: true,
    // The library runs its timers for this long even when nothing is animated.
    animationDuration: 0,
  };
}

/** The `labelComponent` of each data point, for which the library would draw an empty text. */
export function renderNoLabel() {
  return null;
}
