import { getErrorMessage } from "@sutura/domain/error-messages";
import { Toaster, toast } from "sonner";

export function showToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(error: unknown): void {
  const message = getErrorMessage(error);
  toast.error(message, { id: message, duration: 8000 });
}

export function ToastHost() {
  return (
    <Toaster
      className="print:hidden"
      duration={6000}
      position="top-center"
      toastOptions={{
        unstyled: true,
        classNames: {
          toast:
            "flex w-full items-center gap-3 rounded-tile px-4 py-3 font-sans text-sm shadow-overlay",
          success: "bg-primary text-primary-foreground",
          error: "bg-destructive-soft text-destructive",
        },
      }}
      visibleToasts={1}
    />
  );
}
