import type { PushService } from "../push-service";

export const devicePushService: PushService = {};
