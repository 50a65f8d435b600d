export function getSeededCredentials(login: string) {
  return { email: `${login}@example.com`, password: "sutura-dev-password" };
}
