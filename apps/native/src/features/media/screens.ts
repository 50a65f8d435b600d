import { ImageViewerScreen } from "./image-viewer-screen";

export const MEDIA_SCREENS = {
  ImageViewer: {
    screen: ImageViewerScreen,
    options: { animation: "fade", orientation: "all" } as const,
  },
};
