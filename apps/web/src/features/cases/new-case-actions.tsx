import { Link } from "@tanstack/react-router";
import { Clipboard, Plus, Upload } from "lucide-react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { openCaseEditor } from "./editor/case-editor";

export function NewCaseButton() {
  return (
    <Button icon={Plus} onClick={() => openCaseEditor()}>
      New case
    </Button>
  );
}

export function EmptyLogbook() {
  return (
    <EmptyState
      icon={Clipboard}
      message="Log a case here or on your phone, or bring your cases from eLogbook, ACGME or a spreadsheet."
      title="Your logbook starts here"
    >
      <Button icon={Plus} onClick={() => openCaseEditor()}>
        Log your first case
      </Button>
      <Button asChild icon={Upload} variant="secondary">
        <Link to="/import">Import a logbook</Link>
      </Button>
    </EmptyState>
  );
}
