import { readData } from "@sutura/api/client";
import { createAccount } from "./accounts";

export async function createTicket() {
  const member = await createAccount({ displayName: "Chikondi Banda" });
  const ticket = await readData(
    member.api.POST("/support-tickets", {
      body: {
        clientId: crypto.randomUUID(),
        type: "help",
        message: "How do I join a group?",
      },
    })
  );
  return { member, ticket };
}
