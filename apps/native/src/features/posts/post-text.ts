import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { buildTextSchema } from "@sutura/domain/text";

export const POST_TEXT_LIMITS = FIELD_LIMITS.PostCreateRequest.text;

export const postTextSchema = buildTextSchema(
  POST_TEXT_LIMITS,
  "Write something to post."
);
