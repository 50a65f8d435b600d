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
    options: { animation: "fade", orientation: "all" } as const,
  },
  ...REDACTION_SCREENS,
};
