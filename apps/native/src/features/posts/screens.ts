import { ComposerScreen } from "@/features/composer/composer-screen";
import { EditPostScreen } from "./edit-post-screen";
import { PostDetailScreen } from "./post-detail-screen";

export const POST_SCREENS = {
  Composer: { screen: ComposerScreen, linking: "posts/new" },
  PostDetail: { screen: PostDetailScreen, linking: "posts/:postId" },
  EditPost: { screen: EditPostScreen, linking: "posts/:postId/edit" },
};
