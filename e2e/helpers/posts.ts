import { readData } from "@sutura/api/client";
import type { Account } from "./accounts";

/** Posts to the author's profile, and returns the path of the post's screen. */
export async function createPost(
  author: Account,
  text: string
): Promise<string> {
  const post = await readData(
    author.api.POST("/posts", { body: { clientId: crypto.randomUUID(), text } })
  );
  return `/posts/${post.id}`;
}
