import { Fragment, type ReactNode, useEffect } from "react";
import { create } from "zustand";

const useDialogStore = create<{
  dialogs: { id: string; element: ReactNode }[];
}>(() => ({ dialogs: [] }));

/** Shows the Dialog that renderDialog returns, and resolves with the value passed to close. */
export function presentDialog<Result>(
  renderDialog: (close: (result?: Result) => void) => ReactNode
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const id = crypto.randomUUID();
    const element = renderDialog((result) => {
      useDialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.id !== id),
      }));
      resolve(result);
    });
    useDialogStore.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { id, element }],
    }));
  });
}

/** Renders presented dialogs, and discards them when it unmounts at sign-out. */
export function DialogHost() {
  const dialogs = useDialogStore((state) => state.dialogs);
  useEffect(() => () => useDialogStore.setState({ dialogs: [] }), []);
  return dialogs.map(({ id, element }) => (
    <Fragment key={id}>{element}</Fragment>
  ));
}
