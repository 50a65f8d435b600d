import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/components/ui/toast";

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast("Copied.");
}
