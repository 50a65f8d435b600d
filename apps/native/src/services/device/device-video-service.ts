import type { VideoService } from "../video-service";

export const deviceVideoService: VideoService = {};
