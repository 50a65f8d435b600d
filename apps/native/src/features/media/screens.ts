import { ImageViewerScreen } from "./image-viewer-screen";
import { RedactionScreen } from "./redaction/redaction-screen";

/** Onboarding has these too, for the licence and the profile photo. */
export const REDACTION_SCREENS = {
  Redaction: {
    screen: RedactionScreen,
    // The swipe that goes back would compete with drawing.
    options: { animation: "fade", gestureEnabled: false } as const,
  },
};

export const MEDIA_SCREENS = {
  ImageViewer: {
    screen: ImageViewerScreen,
    // On iOS 26, a swipe anywhere would go back instead of panning.
    options: {
      animation: "fade",
      orientation: "all",
      fullScreenGestureEnabled: false,
    } as const,
  },
  ...REDACTION_SCREENS,
};
