export type ViewCapturer = {
  /**
   * Resolves to a base64 PNG of the view, at the screen's pixel density. Rejects unless the view is
   * mounted. Android also needs `collapsable={false}`, or the view may have no native counterpart.
   */
  capturePng: (viewRef: { current: unknown }) => Promise<string>;
};
