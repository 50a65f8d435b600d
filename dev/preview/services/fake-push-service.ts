import type { PushService } from "@/services/push-service";

export const fakePushService: PushService = {};
