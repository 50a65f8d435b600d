import { StackActions, type StaticScreenProps } from "@react-navigation/native";
import { readData } from "@sutura/api/client";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { apiClient } from "@/lib/api/client";
import { GroupForm } from "./group-form";
import { GroupLoader } from "./group-loader";
import { buildGroupRequest } from "./group-queries";

export function CreateGroupScreen() {
  return (
    <GroupForm
      defaultValues={{ name: "", description: "", visibility: "public" }}
      getExitAction={(group) =>
        StackActions.replace("Group", { groupId: group.id })
      }
      saveGroup={(body) => readData(apiClient.POST("/groups", { body }))}
      submitLabel="Create"
      title="Create group"
    />
  );
}

export function EditGroupScreen({
  route,
}: StaticScreenProps<{ groupId: string }>) {
  return (
    <GroupLoader
      groupId={route.params.groupId}
      skeleton={<FormSkeleton fieldCount={1} />}
      title="Edit group"
    >
      {({ id, name, description, visibility, canManage }) =>
        canManage ? (
          <GroupForm
            defaultValues={{ name, description, visibility }}
            key={id}
            saveGroup={(body) =>
              readData(
                apiClient.PATCH("/groups/{group_id}", {
                  ...buildGroupRequest(id),
                  body,
                })
              )
            }
            submitLabel="Save"
            title="Edit group"
          />
        ) : (
          <ScrollScreen title="Edit group">
            <EmptyState
              icon="lock"
              message="Ask one of this group’s managers to make the change."
              title="For managers only"
              tone="muted"
            />
          </ScrollScreen>
        )
      }
    </GroupLoader>
  );
}
