import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { readData } from "@sutura/api/client";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { OfflineNotice } from "@/components/ui/notice";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { FormTextField } from "@/components/ui/text-field";
import { IdentifierReminder } from "@/features/patient-identifiers/identifier-reminder";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import { type Post, updateCachedPost } from "./post-cache";
import { POST_TEXT_LIMITS, postTextSchema } from "./post-text";
import { usePostQuery } from "./use-post-query";

const editSchema = z.object({ text: postTextSchema });

function EditPostForm({ post }: { post: Post }) {
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(editSchema),
    defaultValues: { text: post.text },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const save = useMutation({
    mutationFn: (texts: z.infer<typeof editSchema>) =>
      submitCheckedTexts({
        texts,
        submitVerb: "save",
        submit: (body) =>
          readData(
            apiClient.PATCH("/posts/{post_id}", {
              params: { path: { post_id: post.id } },
              body,
            })
          ),
      }),
    onSuccess(savedPost) {
      if (savedPost) {
        updateCachedPost(post.id, () => savedPost);
        leaveScreen();
      }
    },
  });

  return (
    <ScrollScreen
      footer={
        <Button
          isDisabled={!isOnline}
          isLoading={save.isPending}
          label="Save"
          onPress={form.handleSubmit((values) => save.mutate(values))}
        />
      }
      title="Edit post"
    >
      <OfflineNotice consequence="Reconnect to save." />
      <IdentifierReminder />
      <FormTextField
        characterLimit={POST_TEXT_LIMITS.maxLength}
        className="min-h-48"
        control={form.control}
        label="Your post"
        multiline
        name="text"
      />
    </ScrollScreen>
  );
}

export function EditPostScreen({
  route,
}: StaticScreenProps<{ postId: string }>) {
  const postQuery = usePostQuery(route.params.postId);
  const post = getAvailableData(postQuery);
  return post ? (
    <EditPostForm post={post} />
  ) : (
    <ScrollScreen title="Edit post">
      <QueryFallback
        query={postQuery}
        skeleton={<FormSkeleton fieldCount={0} />}
      />
    </ScrollScreen>
  );
}
