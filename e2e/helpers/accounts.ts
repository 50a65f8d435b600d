import { type ApiClient, createApiClient, readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { getSeededCredentials } from "../../dev/logins";
import { API_ORIGIN } from "./servers";

const CODE_PATTERN = /\d{6}/;

export interface Account {
  accessToken: string;
  /** Calls the API as this account, to arrange a test. */
  api: ApiClient;
  email: string;
  password: string;
  refreshToken: string;
  userId: string;
}

type AccountOptions = { displayName: string } & Partial<
  Pick<
    Schemas["CurrentUserResponse"],
    "verification" | "isStaff" | "timezone" | "country"
  >
>;

function createClient(accessToken?: string): ApiClient {
  return createApiClient({
    origin: API_ORIGIN,
    timeoutMs: 30_000,
    authorize: (send) => send(accessToken),
  });
}

/** Creates a Supporter, or a Provider when verification is given. */
export async function createAccount(options: AccountOptions): Promise<Account> {
  const response = await fetch(`${API_ORIGIN}/dev/accounts`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(options),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/accounts returned status ${response.status}`);
  }
  const account = await response.json();
  return { ...account, api: createClient(account.accessToken) };
}

export function createVerifiedProvider(
  displayName: string,
  timezone?: string
): Promise<Account> {
  return createAccount({ displayName, timezone, verification: "verified" });
}

export function createStaffAccount(): Promise<Account> {
  return createAccount({ displayName: "Ruth Mensah", isStaff: true });
}

export async function followUser(
  follower: Account,
  followee: Account
): Promise<void> {
  await follower.api.PUT("/users/{user_id}/follow", {
    params: { path: { user_id: followee.userId } },
  });
}

/** For screenshots, which need content. A test that changes data creates its own accounts. */
export async function getSeededAccount(login: string): Promise<Account> {
  const credentials = getSeededCredentials(login);
  const tokens = await readData(
    createClient().POST("/auth/login", { body: credentials })
  );
  const api = createClient(tokens.accessToken);
  return {
    ...credentials,
    ...tokens,
    api,
    userId: (await readData(api.GET("/me"))).id,
  };
}

export async function readMailedCode(email: string): Promise<string> {
  const response = await fetch(
    `${API_ORIGIN}/dev/mail?${new URLSearchParams({ recipient: email })}`
  );
  const [newestMail] = await response.json();
  return newestMail.body.match(CODE_PATTERN)[0];
}
