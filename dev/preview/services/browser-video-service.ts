import type { VideoService } from "@/services/video-service";

export const browserVideoService: VideoService = {};
