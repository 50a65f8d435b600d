import { renderScreen } from "@test/render-screen";
import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { enqueueMessage, useOutboxStore } from "./outbox";
import { useUnsentItems } from "./use-unsent-items";

function UnsentTexts({ messages }) {
  const texts = useUnsentItems("chat", messages).map(({ text }) => text);
  return <Text>{texts.join()}</Text>;
}

describe("useUnsentItems", () => {
  it("omits an item that the server stored without an acknowledgement", () => {
    for (const text of ["Stored", "Unsent"]) {
      enqueueMessage({ conversationId: "chat", text, attachment: null });
    }
    const [{ clientId }] = useOutboxStore.getState().items;

    renderScreen(() => <UnsentTexts messages={[{ clientId }]} />);

    expect(screen.getByText("Unsent")).toBeOnTheScreen();
  });
});
