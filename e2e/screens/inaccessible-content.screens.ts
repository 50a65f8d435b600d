import { expect } from "@playwright/test";
import { readData } from "@sutura/api/client";
import { createAccount } from "../helpers/accounts";
import { getButton, getVisibleText } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";

test("inaccessible content", async ({ openPhone }) => {
  const author = await createAccount({ displayName: "Amara Phiri" });
  const blocker = await createAccount({ displayName: "Kenji Sato" });
  const post = await readData(
    blocker.api.POST("/posts", {
      body: { clientId: crypto.randomUUID(), text: "Which mesh do you use?" },
    })
  );
  await author.api.POST("/posts/{post_id}/comments", {
    params: { path: { post_id: post.id } },
    body: {
      clientId: crypto.randomUUID(),
      text: "We use lightweight polypropylene whenever the district store has it in stock.",
    },
  });
  await blocker.api.PUT("/users/{user_id}/block", {
    params: { path: { user_id: author.userId } },
  });

  const page = await openPhone(author, "/account/inaccessible-content");
  await expect(getButton(page, "Delete comment")).toBeVisible();
  await captureScreen(page, "inaccessible-content");
  await getButton(page, "Delete comment").click();
  await getButton(page, "Delete for everyone").click();
  await expect(getVisibleText(page, "Nothing here")).toBeVisible();
  await captureScreen(page, "inaccessible-content-empty");
});
